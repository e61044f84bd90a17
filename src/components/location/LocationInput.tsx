import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import type { PositionFix } from '../../services/fieldServices';
import { sizes, spacing } from '../../theme';
import type { LocationValue } from '../../utils/fieldValidation';
import type { FieldInputProps } from '../records/fieldInputProps';
import { Banner, Button, Column, FieldFrame, IconButton, Row, Spinner, Text } from '../ui';
import { CaptureFailure } from './CaptureFailure';
import { useDistanceFormatter } from './useDistanceFormatter';
import { usePositionCapture } from './usePositionCapture';

export function LocationInput({
  label,
  value,
  onChange,
  isRequired,
  error,
}: FieldInputProps<LocationValue>): ReactElement {
  const { t } = useTranslation(['gps', 'common']);
  const { formatCoordinates } = useFormatters();
  const formatDistance = useDistanceFormatter();
  const stampHint = useStampHint(value);
  const capture = usePositionCapture(result => {
    if (result.outcome === 'accurate') {
      onChange(toGpsStamp(result.fix));
    }
  });
  const { isCapturing } = capture;
  const inaccurateFix = capture.result?.outcome === 'inaccurate' && capture.result.fix;

  function acceptFix(fix: PositionFix): void {
    onChange(toGpsStamp(fix));
    capture.resetCapture();
  }

  return (
    <Column gap="sm">
      <FieldFrame
        label={label}
        required={isRequired}
        error={error}
        hint={isCapturing ? t('capturingHint') : stampHint}
        isFocused={isCapturing}
      >
        {isCapturing ? (
          <View style={styles.content}>
            <Row style={styles.value}>
              <Spinner />
              <Text color="textMuted">{t('capturing')}</Text>
            </Row>
            <Button
              variant="link"
              label={t('common:cancel')}
              accessibilityLabel={t('cancelCapture')}
              onPress={capture.resetCapture}
            />
          </View>
        ) : (
          <View style={styles.content}>
            <View style={styles.value}>
              <Text color={value ? 'text' : 'textMuted'} style={styles.text}>
                {value ? formatCoordinates(value) : t('empty')}
              </Text>
              {value && (
                <IconButton
                  icon="close-circle-outline"
                  color="textMuted"
                  label={t('common:clearField', { label })}
                  onPress={() => onChange(null)}
                />
              )}
            </View>
            <Button
              variant="link"
              icon="locate-outline"
              label={t('capture')}
              onPress={capture.startCapture}
            />
          </View>
        )}
      </FieldFrame>
      {inaccurateFix && (
        <Banner
          tone="amber"
          icon="warning-outline"
          title={t('inaccurate.title')}
          message={t('inaccurate.message', { distance: formatDistance(inaccurateFix.accuracyM) })}
          action={{ label: t('inaccurate.accept'), onPress: () => acceptFix(inaccurateFix) }}
        />
      )}
      <CaptureFailure capture={capture} />
    </Column>
  );
}

function toGpsStamp({ lat, lng, accuracyM, timestamp }: PositionFix): LocationValue {
  return { lat, lng, accuracyM, takenAt: new Date(timestamp).toISOString() };
}

/** A position from the main system may have neither an accuracy nor a time. */
function useStampHint(stamp: LocationValue | null): string | undefined {
  const { t } = useTranslation('gps');
  const { formatTimePhrase } = useFormatters();
  const formatDistance = useDistanceFormatter();
  if (typeof stamp?.accuracyM !== 'number') {
    return undefined;
  }
  const distance = formatDistance(stamp.accuracyM);
  return stamp.takenAt
    ? t('accuracyAndTime', { distance, time: formatTimePhrase(stamp.takenAt) })
    : t('accuracy', { distance });
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  value: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  text: { flexShrink: 1 },
});
