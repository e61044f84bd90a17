import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Attachment } from '../../api/generated';
import { CaptionLine, IconButton, Row, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserName } from '../../hooks/useUsers';

interface FileDetailsBarProps {
  attachment: Attachment;
  hasPrevious: boolean;
  hasNext: boolean;
  onMove: (offset: number) => void;
}

/** Shows the name and caption in full, which lists may truncate. */
export function FileDetailsBar({
  attachment,
  hasPrevious,
  hasNext,
  onMove,
}: FileDetailsBarProps): ReactElement {
  const { t } = useTranslation('files');
  const { formatFileSize, formatTimeOrDate } = useFormatters();
  const getUserName = useUserName();
  const { fileName, caption, createdBy, createdAt, sizeBytes } = attachment;
  const details = [
    createdBy && getUserName(createdBy),
    formatTimeOrDate(createdAt),
    formatFileSize(sizeBytes),
  ];

  return (
    <Row gap="xxs" style={styles.bar}>
      <ScrollView style={styles.texts}>
        <Text variant="label" selectable>
          {fileName}
        </Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
        <CaptionLine text={details.filter(Boolean).join(' · ')} />
      </ScrollView>
      {(hasPrevious || hasNext) && (
        <>
          <IconButton
            icon="chevron-back"
            label={t('viewer.previous')}
            disabled={!hasPrevious}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('viewer.next')}
            disabled={!hasNext}
            onPress={() => onMove(1)}
          />
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  texts: { flexBasis: 0, maxHeight: 140 },
});
