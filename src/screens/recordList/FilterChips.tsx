import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Agenda } from '../../api/generated';
import { spacing } from '../../theme';
import { DateFilter } from './DateFilter';
import type { ListFilters } from './listFilters';
import { OwnerFilter } from './OwnerFilter';
import { StatusFilter } from './StatusFilter';

interface FilterChipsProps {
  agenda: Agenda;
  filters: ListFilters;
  onChange: (filters: ListFilters) => void;
}

export function FilterChips({ agenda, filters, onChange }: FilterChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {agenda.statuses.length > 0 && (
        <StatusFilter
          agenda={agenda}
          value={filters.statuses}
          onChange={statuses => onChange({ ...filters, statuses })}
        />
      )}
      <OwnerFilter
        value={filters.ownerId}
        onChange={ownerId => onChange({ ...filters, ownerId })}
      />
      <DateFilter value={filters.date} onChange={date => onChange({ ...filters, date })} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cancels the toolbar's padding, so that chips scroll to the edge of the screen.
  scrollView: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
