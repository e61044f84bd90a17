import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { Agenda } from '../../api/generated';
import { useDistanceFormatter } from '../../components/location/useDistanceFormatter';
import { RecordStatusBadge } from '../../components/records/RecordStatusBadge';
import { useOpenLink } from '../../components/records/useOpenLink';
import { BottomPanel, Button, IconButton, LiveRegion, Row, Text } from '../../components/ui';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getRecord } from '../../repositories/records';
import { spacing } from '../../theme';
import { buildNavigationUrl, type Coordinates, getDistanceM } from '../../utils/geography';
import type { PinSelection } from './pinSelection';

interface PinCardProps {
  selection: PinSelection;
  agenda: Agenda;
  ownPosition: Coordinates | null;
  onSelect: (selection: PinSelection) => void;
  onOpenRecord: (recordId: string) => void;
}

export function PinCard({
  selection,
  agenda,
  ownPosition,
  onSelect,
  onOpenRecord,
}: PinCardProps): ReactElement | null {
  const { t } = useTranslation('map');
  const openLink = useOpenLink();
  const formatDistance = useDistanceFormatter();
  const pin = selection.pins[selection.index];
  const { data: record } = useDatabaseQuery({
    queryKey: ['pinRecord', pin.recordId],
    tables: ['records'],
    // Keeps the card open between one pin and the next.
    keepsPreviousData: true,
    read: database => getRecord(database, pin.recordId),
  });
  if (!record) {
    return null;
  }
  const distanceText =
    ownPosition && t('distanceAway', { distance: formatDistance(getDistanceM(ownPosition, pin)) });
  return (
    <BottomPanel>
      {selection.pins.length > 1 && <PinPager selection={selection} onSelect={onSelect} />}
      <Row>
        <LiveRegion announcement={record.title} style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {record.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {[record.key, distanceText].filter(Boolean).join(' · ')}
          </Text>
        </LiveRegion>
        <RecordStatusBadge agenda={agenda} status={record.status} />
      </Row>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('openRecord')}
          onPress={() => onOpenRecord(record.id)}
        />
        <Button
          grow
          icon="navigate"
          label={t('navigate')}
          onPress={() => openLink(buildNavigationUrl(pin, Platform.OS))}
        />
      </Row>
    </BottomPanel>
  );
}

function PinPager({
  selection: { pins, index },
  onSelect,
}: Pick<PinCardProps, 'selection' | 'onSelect'>): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Row style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('previousRecord')}
        disabled={index === 0}
        onPress={() => onSelect({ pins, index: index - 1 })}
      />
      <Text variant="label" color="textMuted" align="center" style={styles.texts}>
        {t('sharedPosition', { number: index + 1, total: pins.length })}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('nextRecord')}
        disabled={index === pins.length - 1}
        onPress={() => onSelect({ pins, index: index + 1 })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  pager: { margin: -spacing.md },
});
