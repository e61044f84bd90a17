import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { useServices } from '../../context/RuntimeContext';
import { createThemedStyles, radii, spacing } from '../../theme';

export function PdfViewer({ uri, onError }: { uri: string; onError: () => void }): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { PdfView } = useServices();
  const [page, setPage] = useState<{ pageNumber: number; pageCount: number } | null>(null);

  return (
    <View style={styles.frame}>
      <PdfView
        uri={uri}
        onPageChange={(pageNumber, pageCount) => setPage({ pageNumber, pageCount })}
        onError={onError}
      />
      {page && (
        <View style={styles.pageIndicator}>
          <Text variant="badge" color="onCamera">
            {t('viewer.page', page)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.border },
  pageIndicator: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.cameraBackground,
    pointerEvents: 'none',
  },
}));
