import {
  type DOMAttributes,
  type MouseEvent,
  type PointerEvent,
  useRef,
} from "react";

import type { Point } from "./projection";

interface MapGestureHandlers {
  onTransform: (transform: {
    from: Point;
    to: Point;
    zoomDelta: number;
  }) => void;
  onTap: () => void;
}

const MAX_TAP_DISTANCE = 4;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 200;

function getPoint(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return [event.clientX - left, event.clientY - top];
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Translates drags, pinches, wheel turns and double clicks into camera transforms. */
export function useMapGestures({
  onTransform,
  onTap,
}: MapGestureHandlers): DOMAttributes<HTMLElement> {
  const pointsByPointerId = useRef(new Map<number, Point>());
  const dragDistance = useRef(0);

  const handlePointerMove = (event: PointerEvent): void => {
    const from = pointsByPointerId.current.get(event.pointerId);
    if (!from) return;
    const to = getPoint(event);
    pointsByPointerId.current.set(event.pointerId, to);
    dragDistance.current += getDistance(from, to);

    const [, otherPoint] =
      [...pointsByPointerId.current].find(([id]) => id !== event.pointerId) ??
      [];
    const scale = otherPoint
      ? getDistance(otherPoint, to) / getDistance(otherPoint, from)
      : 1;
    onTransform({ from, to, zoomDelta: Math.log2(scale) });
  };

  const zoomAtPointer = (event: MouseEvent, zoomDelta: number): void =>
    onTransform({ from: getPoint(event), to: getPoint(event), zoomDelta });

  return {
    onPointerDown: (event) => {
      event.currentTarget.setPointerCapture(event.pointerId);
      pointsByPointerId.current.set(event.pointerId, getPoint(event));
      dragDistance.current = 0;
    },
    onPointerMove: handlePointerMove,
    onLostPointerCapture: (event) =>
      pointsByPointerId.current.delete(event.pointerId),
    onClick: () => dragDistance.current <= MAX_TAP_DISTANCE && onTap(),
    onDoubleClick: (event) => zoomAtPointer(event, 1),
    onWheel: (event) =>
      zoomAtPointer(event, -event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
  };
}
