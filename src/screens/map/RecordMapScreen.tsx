import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RecordUnavailable } from '../../components/records/RecordUnavailable';
import { useOpenRecord } from '../../components/records/useOpenRecord';
import {
  QueryState,
  Screen,
  ScreenHeader,
  ScrollContent,
  Spinner,
  UnavailableState,
} from '../../components/ui';
import { useAgenda } from '../../hooks/useAgendas';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { getAgendaPins, getFieldPin, type PinSet } from '../../repositories/recordPins';
import { createThemedStyles } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import type { ViewportSize } from '../../utils/mapProjection';
import { PinMap } from './PinMap';

export function RecordMapScreen({
  route: { params },
  navigation,
}: RootScreenProps<'RecordMap'>): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const openRecord = useOpenRecord();
  const [viewport, setViewport] = useState<ViewportSize | null>(null);
  const query = useDatabaseQuery({
    queryKey: ['pins', params],
    tables: ['records'],
    read: database =>
      'recordId' in params
        ? getFieldPin(database, params.recordId, params.fieldKey)
        : getAgendaPins(database, params.agendaId, params.filter),
  });
  const { data: agenda } = useAgenda(query.data?.agendaId);

  function renderPins(pinSet: PinSet): ReactElement | null {
    if (pinSet.agendaId === null) {
      return <RecordUnavailable />;
    }
    if (pinSet.pins.length === 0) {
      return (
        <UnavailableState
          icon="map-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      );
    }
    // One record's map was opened from that record.
    const onOpenRecord = 'recordId' in params ? () => navigation.goBack() : openRecord;
    return agenda && viewport ? (
      <PinMap pinSet={pinSet} agenda={agenda} viewport={viewport} onOpenRecord={onOpenRecord} />
    ) : null;
  }

  return (
    <Screen isEdgeToEdge header={<ScreenHeader title={agenda?.name ?? t('title')} />}>
      <View style={styles.content} onLayout={event => setViewport(event.nativeEvent.layout)}>
        <QueryState
          query={query}
          skeleton={
            <ScrollContent isCentered>
              <Spinner />
            </ScrollContent>
          }
        >
          {renderPins}
        </QueryState>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1, borderTopWidth: 1, borderColor: colors.border },
}));
