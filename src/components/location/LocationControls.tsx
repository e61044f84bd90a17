import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import type { Coordinates } from '../../utils/geography';
import { Button, IconButton, Row, Spinner, Text } from '../ui';
import type { PositionCapture } from './usePositionCapture';

interface LocationControlsProps {
  label: string;
  value: Coordinates | null;
  capture: PositionCapture;
  onClear: () => void;
}

/** The content of a location input's box. */
export function LocationControls({
  label,
  value,
  capture,
  onClear,
}: LocationControlsProps): ReactElement {
  const { t } = useTranslation(['gps', 'common']);
  const { formatCoordinates } = useFormatters();

  if (capture.isCapturing) {
    return (
      <Row style={styles.row}>
        <Spinner />
        <Text color="textMuted" style={styles.text}>
          {t('capturing')}
        </Text>
        <Button
          variant="link"
          label={t('common:cancel')}
          accessibilityLabel={t('cancelCapture')}
          onPress={capture.resetCapture}
        />
      </Row>
    );
  }
  if (!value) {
    return (
      <Row gap="xxs" style={styles.row}>
        <Text color="textMuted" style={styles.text}>
          {t('empty')}
        </Text>
        <Button
          variant="link"
          icon="locate-outline"
          label={t('capture')}
          onPress={capture.startCapture}
        />
      </Row>
    );
  }
  return (
    <>
      <Text selectable style={[styles.text, styles.coordinates]}>
        {formatCoordinates(value)}
      </Text>
      <IconButton
        icon="close-circle-outline"
        color="textMuted"
        label={t('common:clearField', { label })}
        onPress={onClear}
      />
      <IconButton icon="locate-outline" label={t('capture')} onPress={capture.startCapture} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.sm },
  text: { flex: 1 },
  coordinates: { paddingLeft: spacing.md },
});
