import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';

// Safari refuses a larger canvas, and a hostile page size should not cost more.
const MOST_PIXELS = 4096 * 4096;

interface PdfCanvasProps {
  pdf: PDFDocumentProxy;
  number: number;
  /** In CSS pixels. */
  width: number;
  onShape(aspectRatio: number): void;
  onError(error: unknown): void;
}

/** One page drawn by pdf.js, in the browser. Its pixels are freed when it unmounts. */
export function PdfCanvas({ pdf, number, width, onShape, onError }: PdfCanvasProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportShape = useEffectEvent(onShape);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const canvas = canvasRef.current!;
    const shown = new AbortController();
    const draw = (page: PDFPageProxy) => {
      shown.signal.throwIfAborted();
      const size = page.getViewport({ scale: 1 });
      reportShape(size.width / size.height);
      const sharp = (width * window.devicePixelRatio) / size.width;
      const scale = Math.min(sharp, Math.sqrt(MOST_PIXELS / (size.width * size.height)));
      const viewport = page.getViewport({ scale });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      const drawing = page.render({ canvas, viewport });
      shown.signal.addEventListener('abort', () => drawing.cancel());
      return drawing.promise.finally(() => page.cleanup());
    };
    pdf
      .getPage(number)
      .then(draw)
      .catch((error: unknown) => shown.signal.aborted || reportError(error));
    return () => {
      shown.abort();
      canvas.width = 0;
    };
  }, [pdf, number, width]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
