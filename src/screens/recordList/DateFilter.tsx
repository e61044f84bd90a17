import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, DateField, Sheet, useDisclosure } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import {
  DATE_PRESETS,
  getDateRange,
  type DatePreset,
  type DateRange,
  type ListFilters,
} from './listFilters';

interface DateFilterProps {
  value: ListFilters['date'];
  onChange: (date: ListFilters['date']) => void;
}

/** Filters by the day of the last change: a preset or a custom range. */
export function DateFilter({ value, onChange }: DateFilterProps): ReactElement {
  const { t } = useTranslation('records');
  const { formatShortDate } = useFormatters();
  const sheet = useDisclosure();
  const { from, to } = getDateRange(value);

  function formatPeriod(): string {
    if (typeof value === 'string') {
      return t(`filters.${value}`);
    }
    if (from && to) {
      return `${formatShortDate(from)} – ${formatShortDate(to)}`;
    }
    if (from) {
      return `${t('filters.from')} ${formatShortDate(from)}`;
    }
    return to ? `${t('filters.to')} ${formatShortDate(to)}` : '';
  }

  function selectPreset(preset: DatePreset): void {
    onChange(preset);
    sheet.close();
  }

  function selectRange(range: DateRange): void {
    onChange(range.from || range.to ? range : null);
  }

  return (
    <>
      <Chip
        label={value ? t('filters.changed', { period: formatPeriod() }) : t('filters.date')}
        isSelected={value !== null}
        hasMenu
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      <Sheet isOpen={sheet.isOpen} title={t('filters.lastChanged')} onClose={sheet.close}>
        <View style={styles.presets}>
          {DATE_PRESETS.map(preset => (
            <Chip
              key={preset}
              label={t(`filters.${preset}`)}
              isSelected={preset === value}
              onPress={() => selectPreset(preset)}
            />
          ))}
        </View>
        <DateField
          label={t('filters.from')}
          value={from}
          onChange={date => selectRange({ from: date, to })}
        />
        <DateField
          label={t('filters.to')}
          value={to}
          error={from && to && to < from ? t('filters.reversedRange') : undefined}
          onChange={date => selectRange({ from, to: date })}
        />
        <Button label={t('filters.showRecords')} onPress={sheet.close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already leaves space above and below it.
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
