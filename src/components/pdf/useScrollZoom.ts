import { type DOMAttributes, type RefObject, type TouchList, useRef, useState } from 'react';

/** A position in the viewport. */
interface FocalPoint {
  clientX: number;
  clientY: number;
}

interface Pinch extends FocalPoint {
  distance: number;
}

interface ScrollZoom {
  isZoomed: boolean;
  toggleZoom: (focalPoint?: FocalPoint) => void;
  gestureHandlers: DOMAttributes<HTMLDivElement>;
}

const MIN_ZOOM = 1;
const READING_ZOOM = 2;
const MAX_ZOOM = 4;

function measurePinch(touches: TouchList): Pinch | null {
  const [first, second] = Array.from(touches);
  if (!first || !second) return null;
  return {
    distance: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
    clientX: (first.clientX + second.clientX) / 2,
    clientY: (first.clientY + second.clientY) / 2,
  };
}

/**
 * Pinch and double-tap zoom for a scrolling element whose content is `--zoom` times as wide.
 * The WebView of a DOM component has its own zoom turned off.
 */
export function useScrollZoom(scrollerRef: RefObject<HTMLDivElement | null>): ScrollZoom {
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const zoomPerPixelRef = useRef(0);
  const isZoomed = zoom > MIN_ZOOM;

  function zoomAround(nextZoom: number, focalPoint?: FocalPoint): void {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const { left, top } = scroller.getBoundingClientRect();
    const x = focalPoint ? focalPoint.clientX - left : 0;
    const y = focalPoint ? focalPoint.clientY - top : 0;
    const { scrollLeft, scrollTop, scrollWidth } = scroller;

    const limitedZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, nextZoom));
    setZoom(limitedZoom);
    // Resizing and scrolling have to happen in one frame, so the resize does not wait for a render.
    scroller.style.setProperty('--zoom', String(limitedZoom));
    const ratio = scroller.scrollWidth / scrollWidth;
    scroller.scrollTo((scrollLeft + x) * ratio - x, (scrollTop + y) * ratio - y);
  }

  function toggleZoom(focalPoint?: FocalPoint): void {
    zoomAround(isZoomed ? MIN_ZOOM : READING_ZOOM, focalPoint);
  }

  const gestureHandlers: DOMAttributes<HTMLDivElement> = {
    onDoubleClick: toggleZoom,
    onTouchStart: ({ touches }) => {
      const pinch = measurePinch(touches);
      if (pinch) zoomPerPixelRef.current = zoom / pinch.distance;
    },
    onTouchMove: ({ touches }) => {
      const pinch = measurePinch(touches);
      if (pinch) zoomAround(zoomPerPixelRef.current * pinch.distance, pinch);
    },
  };

  return { isZoomed, toggleZoom, gestureHandlers };
}
