import {
  useImperativeHandle,
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
} from 'react';
import {
  INITIAL_VIEWPORT,
  transformViewport,
  type ZoomViewProps,
} from './zoom';

interface Point {
  clientX: number;
  clientY: number;
}

function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(
    first.clientX - second.clientX,
    first.clientY - second.clientY,
  );
}

/** Uses pointer events, so that the web version does not download gesture-handler. */
export function ZoomView({ size, children, ref }: ZoomViewProps): ReactElement {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  const pointsById = useRef(new Map<number, Point>()).current;

  function applyChange(scale: number, x: number, y: number): void {
    setViewport(previous => transformViewport(previous, { scale, x, y }, size));
  }

  useImperativeHandle(ref, () => ({
    zoomBy: scaleChange => applyChange(scaleChange, 0, 0),
  }));

  function addPointer(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    pointsById.set(event.pointerId, event);
  }

  function movePointer(event: PointerEvent): void {
    const previous = pointsById.get(event.pointerId);
    if (!previous) {
      return;
    }
    const other = [...pointsById.values()].find(point => point !== previous);
    pointsById.set(event.pointerId, event);
    applyChange(
      other
        ? calculateDistance(event, other) /
            Math.max(1, calculateDistance(previous, other))
        : 1,
      (event.clientX - previous.clientX) / pointsById.size,
      (event.clientY - previous.clientY) / pointsById.size,
    );
  }

  const contentStyle = {
    transform: `translate(${viewport.x}px, ${viewport.y}px) scale(${viewport.scale})`,
  };

  return (
    <div
      onPointerDown={addPointer}
      onPointerMove={movePointer}
      onLostPointerCapture={event => pointsById.delete(event.pointerId)}
      style={STAGE_STYLE}
    >
      <div style={contentStyle}>{children}</div>
    </div>
  );
}

const STAGE_STYLE: CSSProperties = {
  flex: 1,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
};
