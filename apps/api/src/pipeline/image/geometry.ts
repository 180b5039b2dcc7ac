import type { Point, Quad } from '../types';

export interface Size {
  width: number;
  height: number;
}

/** A 3x3 projective transform in row-major order. */
export type Homography = [number, number, number, number, number, number, number, number, number];

export function computeDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

export function mapQuad(quad: Quad, mapPoint: (point: Point) => Point): Quad {
  return quad.map(mapPoint) as Quad;
}

export function scaleQuad(quad: Quad, scaleX: number, scaleY = scaleX): Quad {
  return mapQuad(quad, ([x, y]) => [x * scaleX, y * scaleY]);
}

export function roundQuad(quad: Quad): Quad {
  return mapQuad(quad, ([x, y]) => [Math.round(x), Math.round(y)]);
}

export function createRectangle(left: number, top: number, right: number, bottom: number): Quad {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

/** Returns the corners in the order that they have after the shape is turned clockwise by `quarterTurnCount`. */
export function rotateCorners(quad: Quad, quarterTurnCount: number): Quad {
  return quad.map((_, index) => quad[(index + 4 - quarterTurnCount) % 4]) as Quad;
}

/** Rotates clockwise about the origin, with y pointing down. */
export function rotatePoint([x, y]: Point, angle: number): Point {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

export function computeCenter([a, b, c, d]: Quad): Point {
  return [(a[0] + b[0] + c[0] + d[0]) / 4, (a[1] + b[1] + c[1] + d[1]) / 4];
}

/** The area is positive if the corners are in clockwise order. */
export function computeArea([a, b, c, d]: Quad): number {
  return ((c[0] - a[0]) * (d[1] - b[1]) - (d[0] - b[0]) * (c[1] - a[1])) / 2;
}

/** Returns `[left, top, right, bottom]`. */
export function computeBounds(points: Point[]): [number, number, number, number] {
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

/** Returns the angle, within an eighth of a turn, between the first side of `quad` and the nearest image axis. */
export function computeSkew([start, end]: Quad): number {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  return angle - (Math.PI / 2) * Math.round(angle / (Math.PI / 2));
}

export function containsPoint(quad: Quad, [x, y]: Point): boolean {
  return quad.every(([startX, startY], index) => {
    const [endX, endY] = quad[index + 1] ?? quad[0];
    return (endX - startX) * (y - startY) >= (endY - startY) * (x - startX);
  });
}

/** Returns the transform that maps the unit square to `quad`. */
export function createHomography([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]: Quad): Homography {
  const [sumX, sumY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (sumX * (y3 - y2) - sumY * (x3 - x2)) / determinant;
  const h = (sumY * (x1 - x2) - sumX * (y1 - y2)) / determinant;
  return [x1 - x0 + g * x1, x3 - x0 + h * x3, x0, y1 - y0 + g * y1, y3 - y0 + h * y3, y0, g, h, 1];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

export function projectQuad([a, b, c, d, e, f, g, h, i]: Homography, quad: Quad): Quad {
  return mapQuad(quad, ([x, y]) => [
    (a * x + b * y + c) / (g * x + h * y + i),
    (d * x + e * y + f) / (g * x + h * y + i),
  ]);
}

/** Moves each side outwards by `fraction` of the quad's size, in the quad's own plane. */
export function expandQuad(quad: Quad, fraction: number): Quad {
  return projectQuad(createHomography(quad), createRectangle(-fraction, -fraction, 1 + fraction, 1 + fraction));
}

/**
 * Returns the width over the height of the rectangle that appears as `quad`. The focal length is taken to equal the
 * photo's diagonal, which lies between that of a phone's main camera and that of a cropped photo.
 */
export function estimateAspectRatio(quad: Quad, { width, height }: Size): number {
  const focalLength = Math.hypot(width, height);
  const rays = mapQuad(quad, ([x, y]) => [(x - width / 2) / focalLength, (y - height / 2) / focalLength]);
  const [a, b, , d, e, , g, h] = createHomography(rays);
  return Math.hypot(a, d, g) / Math.hypot(b, e, h);
}
