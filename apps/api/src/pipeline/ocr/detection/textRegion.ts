import { computeBounds, createRectangle, mapQuad, rotatePoint, roundQuad } from '../../image/geometry';
import type { ClusterAxis } from '../../image/pixelCluster';
import type { Box, Point, Quad } from '../../types';

/** A rotated rectangle around one line. `angle` points right in a row of text and down in a column. */
export interface TextRegion extends ClusterAxis {
  thickness: number;
}

export function isColumn({ angle }: TextRegion): boolean {
  return angle > Math.PI / 4;
}

/** Converts `[along, across]`, measured from the region's centre, to image coordinates. */
export function convertToImagePoint({ center, angle }: TextRegion, localPoint: Point): Point {
  const [x, y] = rotatePoint(localPoint, angle);
  return [center[0] + x, center[1] + y];
}

export function convertToLocalPoint({ center, angle }: TextRegion, [x, y]: Point): Point {
  return rotatePoint([x - center[0], y - center[1]], -angle);
}

/** The first side of the result runs along the line. */
export function getRegionQuad(region: TextRegion): Quad {
  const { length, thickness } = region;
  const corners = createRectangle(-length / 2, -thickness / 2, length / 2, thickness / 2);
  return mapQuad(corners, (corner) => convertToImagePoint(region, corner));
}

export function getRegionBox(region: TextRegion): Box {
  const [left, top, right, bottom] = computeBounds(roundQuad(getRegionQuad(region)));
  return { left, top, width: right - left, height: bottom - top };
}

/** Returns the region with the given bounds in the local coordinates of `region`. */
export function resizeRegion(
  region: TextRegion,
  [start, top, end, bottom]: [number, number, number, number],
): TextRegion {
  const center = convertToImagePoint(region, [(start + end) / 2, (top + bottom) / 2]);
  return { center, angle: region.angle, length: end - start, thickness: bottom - top };
}
