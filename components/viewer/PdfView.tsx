import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { usePalette } from '@/hooks/usePalette';

import { PAGE_GAP, type PdfViewProps } from './pdfViewProps';

const FIT_WIDTH = 0;

/** The system reads the file where it is and decrypts it in memory, so no copy is made. */
export function PdfView({ uri, password, onPageChange, onLoad, onError }: PdfViewProps) {
  const colors = usePalette();
  return (
    <Pdf
      // On iOS the native view ignores a new password unless its path changes too.
      key={`${uri} ${password}`}
      source={{ uri }}
      password={password}
      fitPolicy={FIT_WIDTH}
      spacing={PAGE_GAP}
      maxScale={5}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onLoad?.(pageCount)}
      onPageChanged={(number) => onPageChange(number - 1)}
      onError={onError}
      style={[styles.pages, { backgroundColor: colors.hairline }]}
    />
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
