import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agenda } from '../../api/generated';
import { IconButton, OptionSheet, ScreenHeader, useDisclosure } from '../../components/ui';
import type { RecordFilter, RecordSort } from '../../types/records';

const SORT_OPTIONS: RecordSort[] = ['newest', 'oldest', 'title', 'key'];

interface RecordListHeaderProps {
  agenda: Agenda;
  filter: RecordFilter;
  sort: RecordSort;
  onSortChange: (sort: RecordSort) => void;
}

export function RecordListHeader({
  agenda,
  filter,
  sort,
  onSortChange,
}: RecordListHeaderProps): ReactElement {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const sortSheet = useDisclosure();
  const hasLocations = agenda.fieldDefs.some(field => field.type === 'location');

  return (
    <>
      <ScreenHeader
        title={agenda.name}
        right={
          <>
            <IconButton
              icon="swap-vertical-outline"
              label={t('list.sort')}
              onPress={sortSheet.open}
            />
            {hasLocations && (
              <IconButton
                icon="map-outline"
                label={t('list.showOnMap')}
                onPress={() => navigation.navigate('RecordMap', { agendaId: agenda.id, filter })}
              />
            )}
          </>
        }
      />
      <OptionSheet
        isOpen={sortSheet.isOpen}
        title={t('list.sort')}
        options={SORT_OPTIONS.map(value => ({ value, label: t(`sortOrders.${value}`) }))}
        selectedValue={sort}
        onSelect={onSortChange}
        onClose={sortSheet.close}
      />
    </>
  );
}
