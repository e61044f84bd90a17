import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { FieldDef, TableColumn } from '../../api/generated';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { spacing } from '../../theme';
import type { FieldValues } from '../../utils/recordFields';
import { Button, CaptionLine, Card, Column, Row, Section, Text } from '../ui';

const PAGE_SIZE = 20;
const rowsSchema = z.array(z.record(z.string(), z.unknown())).catch([]);

interface LineItemsProps {
  field: FieldDef;
  /** The value of the `table` field. */
  rows: unknown;
  currency?: string;
}

interface LineItemProps {
  columns: TableColumn[];
  row: FieldValues;
  currency?: string;
}

/** Returns the last column if it is numeric and not the only one. */
function getTotalColumn(columns: TableColumn[]): TableColumn | undefined {
  return columns.length > 1 && columns.at(-1)?.type === 'number' ? columns.at(-1) : undefined;
}

/** A table does not fit a phone, so a row shows its first column and total above the other cells. */
function LineItem({ columns, row, currency }: LineItemProps): ReactElement {
  const formatValue = useFieldFormatter();
  const [titleCell, ...cells] = columns.map(column => ({
    ...column,
    text: formatValue(column, row[column.key], { currency, hasShortDates: true }),
  }));
  const totalCell = getTotalColumn(columns) && cells.at(-1);
  const details = cells
    .filter(cell => cell !== totalCell && cell.text)
    .map(cell => `${cell.label} ${cell.text}`);

  return (
    <Column gap="xxs" style={styles.item}>
      <Row gap="md" style={styles.titleLine}>
        <Text style={styles.title}>{titleCell?.text}</Text>
        {totalCell && <Text variant="bodyStrong">{totalCell.text}</Text>}
      </Row>
      {details.length > 0 && <CaptionLine text={details.join(' · ')} />}
    </Column>
  );
}

/** The section of a `table` field; nothing when it has no rows. */
export function LineItems({ field, rows, currency }: LineItemsProps): ReactElement | null {
  const { t } = useTranslation('records');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const items = rowsSchema.parse(rows);
  const columns = field.columns ?? [];
  const totalColumn = getTotalColumn(columns);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section
      title={field.label}
      right={
        totalColumn && (
          <Text variant="caption" color="textMuted" style={styles.totalLabel}>
            {totalColumn.label}
          </Text>
        )
      }
    >
      <Card>
        {items.slice(0, visibleCount).map((row, index) => (
          <LineItem key={index} columns={columns} row={row} currency={currency} />
        ))}
      </Card>
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleLine: { alignItems: 'flex-start' },
  title: { flex: 1 },
  totalLabel: { paddingRight: spacing.lg },
});
