import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, RoundButton } from '../../components/ui';
import { spacing } from '../../theme';

interface MapControlsProps {
  bottomInset: number;
  isLocating: boolean;
  onZoom: (zoomChange: number) => void;
  onShowAllPins: () => void;
  onShowOwnPosition: () => void;
}

export function MapControls({
  bottomInset,
  isLocating,
  onZoom,
  onShowAllPins,
  onShowOwnPosition,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Column gap="sm" style={[styles.controls, { bottom: bottomInset + spacing.lg }]}>
      <RoundButton variant="surface" icon="add" label={t('zoomIn')} onPress={() => onZoom(1)} />
      <RoundButton
        variant="surface"
        icon="remove"
        label={t('zoomOut')}
        onPress={() => onZoom(-1)}
      />
      <RoundButton
        variant="surface"
        icon="scan-outline"
        label={t('showAllPins')}
        onPress={onShowAllPins}
      />
      <RoundButton
        variant="surface"
        icon="locate-outline"
        label={t('showOwnPosition')}
        isActive={isLocating}
        onPress={onShowOwnPosition}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', right: spacing.md },
});
