// Importing the worker runs pdf.js on the WebView's main thread, so it fetches no script.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { toByteArray } from 'base64-js';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

export interface RenderedPage {
  imageUrl: string;
  text: string;
}

// An A4 page becomes about 1,500 pixels wide, which stays sharp when zoomed in.
const RENDER_SCALE = 2.5;

// An image, unlike a canvas, lets the WebView release the pixels of pages that are out of view.
async function renderPage(page: PDFPageProxy, canvas: HTMLCanvasElement): Promise<RenderedPage> {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext)
    throw new Error(`No 2D context for a canvas of ${canvas.width}×${canvas.height}`);

  await page.render({ canvasContext, viewport }).promise;
  const { items } = await page.getTextContent();
  return {
    imageUrl: canvas.toDataURL(),
    text: items
      .filter((item) => 'str' in item)
      .map((item) => (item.hasEOL ? `${item.str}\n` : item.str))
      .join(''),
  };
}

/** Needs a DOM, so only `PdfPages` may import it. */
export async function renderPdfPages(base64: string): Promise<RenderedPage[]> {
  const loadingTask = getDocument({ data: toByteArray(base64), isEvalSupported: false });
  try {
    const pdf = await loadingTask.promise;
    const canvas = document.createElement('canvas');
    const pages: RenderedPage[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await renderPage(await pdf.getPage(pageNumber), canvas));
    }
    return pages;
  } finally {
    await loadingTask.destroy();
  }
}
