import type { ReactNode, Ref } from 'react';

const MAX_SCALE = 5;

export const INITIAL_VIEWPORT = { scale: 1, x: 0, y: 0 };

export type Viewport = typeof INITIAL_VIEWPORT;

export interface ZoomViewHandle {
  zoomBy(scaleChange: number): void;
}

export interface ZoomViewProps {
  /** The size of `children` before any zoom. */
  size: { width: number; height: number };
  children: ReactNode;
  ref: Ref<ZoomViewHandle>;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Multiplies the scale and adds the offsets. The content always covers its unzoomed area. */
export function transformViewport(
  viewport: Viewport,
  change: Viewport,
  size: ZoomViewProps['size'],
): Viewport {
  'worklet';
  const scale = clampValue(viewport.scale * change.scale, 1, MAX_SCALE);
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return {
    scale,
    x: clampValue(viewport.x + change.x, -maxX, maxX),
    y: clampValue(viewport.y + change.y, -maxY, maxY),
  };
}
