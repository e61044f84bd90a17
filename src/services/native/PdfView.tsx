import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../mediaServices';

const FIT_WIDTH = 0;

export function PdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      style={styles.pdf}
      source={{ uri }}
      // The library's default accepts any certificate.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
