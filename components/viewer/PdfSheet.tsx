import type { PDFDocumentProxy } from 'pdfjs-dist';
import { memo, useEffect, useRef, useState } from 'react';

import { say } from '@/lib/i18n';

import { PdfCanvas } from './PdfCanvas';

interface PdfSheetProps {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
  /** Holds the page's place until its own shape is known. */
  likelyAspectRatio: number;
  onError(error: unknown): void;
}

/** A page's place in the browser's viewer, drawn only while it is within a screen of the viewport. */
export const PdfSheet = memo(function PdfSheet({
  pdf,
  number,
  width,
  likelyAspectRatio,
  onError,
}: PdfSheetProps) {
  const sheetRef = useRef<HTMLDivElement>(null);
  const [isNear, setIsNear] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(likelyAspectRatio);

  useEffect(() => {
    const sheet = sheetRef.current!;
    const observer = new IntersectionObserver((changes) => setIsNear(changes.at(-1)!.isIntersecting), {
      root: sheet.parentElement,
      rootMargin: '100% 0px',
    });
    observer.observe(sheet);
    return () => observer.disconnect();
  }, []);

  return (
    <div
      ref={sheetRef}
      role="img"
      aria-label={say('device.pdfPage', { number })}
      style={{ position: 'relative', flex: 'none', width, aspectRatio, background: 'white' }}
    >
      {isNear && (
        <PdfCanvas pdf={pdf} number={number} width={width} onShape={setAspectRatio} onError={onError} />
      )}
    </div>
  );
});
