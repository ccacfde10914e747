import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { openWithPdfJs } from '@/lib/device/pdf/pdfjs';
import { say } from '@/lib/i18n';

import { PdfSheet } from './PdfSheet';
import { PAGE_GAP, type PdfViewProps } from './pdfViewProps';

const WIDEST_PAGE = 900;

/** The reading line slides from the viewport's top to its bottom, so the first and last pages can both be reached. */
function pageBeingRead({ scrollTop, scrollHeight, clientHeight, children }: HTMLElement): number {
  const line = (scrollTop * scrollHeight) / Math.max(1, scrollHeight - clientHeight);
  return Math.max(
    0,
    Array.from(children).findLastIndex((sheet) => (sheet as HTMLElement).offsetTop <= line),
  );
}

function OpenPdf({ uri, password, onPageChange, onLoad, onError }: PdfViewProps) {
  const colors = usePalette();
  const [opened, setOpened] = useState<{ pdf: PDFDocumentProxy; aspectRatio: number }>();
  const [failure, setFailure] = useState<unknown>();
  const [width, setWidth] = useState(0);
  const [current, setCurrent] = useState(0);
  const reportLoad = useEffectEvent((pageCount: number) => onLoad?.(pageCount));
  const reportPage = useEffectEvent(onPageChange);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const shown = new AbortController();
    openWithPdfJs(uri, password, shown.signal)
      .then(async (pdf) => {
        const first = (await pdf.getPage(1)).getViewport({ scale: 1 });
        setOpened({ pdf, aspectRatio: first.width / first.height });
        reportLoad(pdf.numPages);
      })
      .catch((error: unknown) => shown.signal.aborted || setFailure(error));
    return () => shown.abort();
  }, [uri, password]);
  useEffect(() => {
    if (opened) reportPage(current);
  }, [opened, current]);
  useEffect(() => {
    if (failure) reportError(failure);
  }, [failure]);

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.hairline }]}
      // A screen that another one covers is laid out with no width, and keeps its pages as they were.
      onLayout={({ nativeEvent }) => setWidth((last) => nativeEvent.layout.width || last)}
    >
      <div
        role="group"
        aria-label={say('device.pdfPages')}
        tabIndex={0}
        style={scroller}
        onScroll={({ currentTarget }) => setCurrent(pageBeingRead(currentTarget))}
      >
        {opened &&
          width > 0 &&
          Array.from({ length: opened.pdf.numPages }, (_, index) => (
            <PdfSheet
              key={index}
              pdf={opened.pdf}
              number={index + 1}
              width={Math.min(WIDEST_PAGE, width - 2 * PAGE_GAP)}
              likelyAspectRatio={opened.aspectRatio}
              onError={setFailure}
            />
          ))}
      </div>
    </View>
  );
}

export function PdfView(props: PdfViewProps) {
  return <OpenPdf key={`${props.uri} ${props.password}`} {...props} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
const scroller: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  alignItems: 'center',
  gap: PAGE_GAP,
  paddingBlock: PAGE_GAP,
  overflow: 'hidden auto',
};
