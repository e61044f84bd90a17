import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { PositionFix } from '../../services/fieldServices';
import type { LocationValue } from '../../utils/fieldValidation';
import type { FieldInputProps } from '../records/fieldInputProps';
import { Banner, Column, FieldFrame } from '../ui';
import { CaptureFailure } from './CaptureFailure';
import { LocationControls } from './LocationControls';
import { useDistanceFormatter } from './useDistanceFormatter';
import { FIELD_CAPTURE_KEY } from './useFieldCaptures';
import { usePositionCapture } from './usePositionCapture';

export function LocationInput({
  label,
  value,
  onChange,
  isRequired,
  error,
}: FieldInputProps<LocationValue>): ReactElement {
  const { t } = useTranslation('gps');
  const formatDistance = useDistanceFormatter();
  const stampHint = useStampHint(value);
  const capture = usePositionCapture(result => {
    if (result.outcome === 'accurate') {
      onChange(toGpsStamp(result.fix));
    }
  }, FIELD_CAPTURE_KEY);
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
        isRequired={isRequired}
        error={error}
        hint={isCapturing ? t('capturingHint') : stampHint}
        isFocused={isCapturing}
      >
        <LocationControls
          label={label}
          value={value}
          capture={capture}
          onClear={() => onChange(null)}
        />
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
