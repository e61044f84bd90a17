import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Agenda } from '../../api/generated';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import { BottomPanel, Button, Row, Text } from '../../components/ui';

interface PinSummaryProps {
  agenda: Agenda;
  pinCount: number;
  /** Absent while the user's position is unknown. */
  onShowNearest?: () => void;
}

/** Takes the place of the pin's card until a pin is selected. */
export function PinSummary({ agenda, pinCount, onShowNearest }: PinSummaryProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <BottomPanel>
      <Row gap="md">
        <AgendaIcon agenda={agenda} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t('summary.title', { count: pinCount })}</Text>
          <Text variant="caption" color="textMuted">
            {t('summary.hint')}
          </Text>
        </View>
        {onShowNearest && (
          <Button variant="link" label={t('summary.nearest')} onPress={onShowNearest} />
        )}
      </Row>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
