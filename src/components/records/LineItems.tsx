import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { FieldDef, TableColumn } from '../../api/generated';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import { spacing } from '../../theme';
import type { FieldValues } from '../../utils/recordFields';
import { Button, Card, Column, Row, Section, Text } from '../ui';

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

/** A table does not fit a phone: the first column is the title, and a numeric last one the total. */
function LineItem({ columns, row, currency }: LineItemProps): ReactElement {
  const formatValue = useFieldFormatter();
  const [titleCell, ...cells] = columns.map(column => ({
    ...column,
    text: formatValue(column, row[column.key], { currency, hasShortDates: true }),
  }));
  const totalCell = cells.at(-1)?.type === 'number' ? cells.at(-1) : undefined;
  const details = cells
    .filter(cell => cell !== totalCell && cell.text)
    .map(cell => `${cell.label}\u00a0${cell.text}`);

  return (
    <Row gap="md" style={styles.item}>
      <Column gap="xxs" style={styles.description}>
        <Text>{titleCell?.text}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        )}
      </Column>
      {totalCell?.text ? (
        <Column gap="xxs">
          <Text variant="bodyStrong" align="right">
            {totalCell.text}
          </Text>
          <Text variant="caption" color="textMuted" align="right">
            {totalCell.label}
          </Text>
        </Column>
      ) : null}
    </Row>
  );
}

/** The section of a `table` field; nothing when it has no rows. */
export function LineItems({ field, rows, currency }: LineItemsProps): ReactElement | null {
  const { t } = useTranslation('records');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const items = rowsSchema.parse(rows);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title={field.label}>
      <Card>
        {items.slice(0, visibleCount).map((row, index) => (
          <LineItem key={index} columns={field.columns ?? []} row={row} currency={currency} />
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
  item: { alignItems: 'flex-start', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  description: { flex: 1 },
});
