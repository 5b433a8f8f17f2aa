'use dom';

import type { DOMProps } from 'expo/dom';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import { lightColors } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { type RenderedPage, renderPdfPages } from './renderPdfPages';
import { useScrollZoom } from './useScrollZoom';

// Props cross the WebView's bridge, so they are serializable values and asynchronous functions.
interface PdfPagesProps {
  base64: string;
  labels: { region: string; zoomIn: string; zoomOut: string };
  onLoad: () => Promise<void>;
  onError: (message: string) => Promise<void>;
  dom?: DOMProps;
}

const MAGNIFIER_PATH = 'M15 15l6 6M3 10a7 7 0 1 0 14 0a7 7 0 1 0-14 0';
const MINUS_PATH = 'M7 10h6';
const PLUS_PATH = 'M7 10h6M10 7v6';

/** Draws a PDF with pdf.js, because Android's WebView cannot show one. Expo requires the default export. */
export default function PdfPages({ base64, labels, onLoad, onError }: PdfPagesProps): ReactElement {
  const [pages, setPages] = useState<RenderedPage[]>([]);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const { isZoomed, toggleZoom, gestureHandlers } = useScrollZoom(scrollerRef);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPdfPages(base64).then(
      (renderedPages) => {
        if (!isCurrent) return;
        setPages(renderedPages);
        void reportLoad();
      },
      (error: unknown) => reportError(String(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [base64]);

  return (
    <>
      <div
        ref={scrollerRef}
        role="region"
        aria-label={labels.region}
        tabIndex={0}
        style={styles.scroller}
        {...gestureHandlers}
      >
        <div style={styles.pages}>
          {pages.map((page, index) => (
            <img key={index} src={page.imageUrl} alt={page.text} style={styles.page} />
          ))}
        </div>
      </div>
      {pages.length > 0 && (
        <button
          type="button"
          aria-label={isZoomed ? labels.zoomOut : labels.zoomIn}
          onClick={() => toggleZoom()}
          style={styles.zoomButton}
        >
          <svg aria-hidden width="24" height="24" style={styles.zoomIcon}>
            <path d={MAGNIFIER_PATH + (isZoomed ? MINUS_PATH : PLUS_PATH)} />
          </svg>
        </button>
      )}
    </>
  );
}

// Paper is white in both themes, so what lies on it has the light theme's colours.
const styles = {
  scroller: {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    overflow: 'auto',
    touchAction: 'pan-x pan-y',
    userSelect: 'none',
    outline: 'none',
  },
  pages: {
    display: 'grid',
    flex: 'none',
    width: 'calc(var(--zoom, 1) * 100%)',
    gap: spacing.md,
    margin: 'auto 0',
    padding: spacing.lg,
    boxSizing: 'border-box',
  },
  page: { width: '100%', boxShadow: `0 2px 12px -4px ${lightColors.scrim}`, pointerEvents: 'none' },
  zoomButton: {
    position: 'absolute',
    right: spacing.xxl,
    bottom: spacing.xxl,
    display: 'grid',
    placeItems: 'center',
    width: size.touchTarget,
    height: size.touchTarget,
    padding: 0,
    border: 'none',
    borderRadius: radius.full,
    background: lightColors.paper,
    boxShadow: `0 2px 10px -2px ${lightColors.scrim}`,
  },
  zoomIcon: { fill: 'none', stroke: lightColors.primary, strokeWidth: 2, strokeLinecap: 'round' },
} satisfies Record<string, CSSProperties>;
