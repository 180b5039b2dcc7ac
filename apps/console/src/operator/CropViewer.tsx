import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutButton } from './ShortcutButton';

const ZOOM_STEP = 1.5;
const MAX_ZOOM_LEVEL = 4;

/** Shows the preloaded `image` element itself: crops are not cacheable, so a new element would download it again. */
export function CropViewer({ image }: { image: HTMLImageElement }): ReactElement {
  const { t } = useTranslation();
  const [zoomLevel, setZoomLevel] = useState(0);
  const [rotation, setRotation] = useState(0);
  const viewportRef = useRef<HTMLDivElement>(null);
  const stageRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    image.setAttribute('alt', t('task.crop'));
    stageRef.current?.replaceChildren(image);
  }, [image, t]);

  useLayoutEffect(() => {
    const viewport = viewportRef.current;
    viewport?.style.setProperty('--zoom', String(ZOOM_STEP ** zoomLevel));
    viewport?.scrollTo(
      (viewport.scrollWidth - viewport.clientWidth) / 2,
      (viewport.scrollHeight - viewport.clientHeight) / 2,
    );
  }, [zoomLevel]);

  return (
    <>
      <div className="button-row viewer-tools">
        <ShortcutButton action="zoomIn" onActivate={() => setZoomLevel(Math.min(MAX_ZOOM_LEVEL, zoomLevel + 1))} />
        <ShortcutButton action="zoomOut" onActivate={() => setZoomLevel(Math.max(0, zoomLevel - 1))} />
        <ShortcutButton action="rotate" onActivate={() => setRotation((rotation + 90) % 360)} />
      </div>
      <div ref={viewportRef} className="viewport" role="group" aria-label={t('task.viewer')} tabIndex={0}>
        <div ref={stageRef} className="stage" data-rotation={rotation} />
      </div>
    </>
  );
}
