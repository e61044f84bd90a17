import type { ReactElement } from 'react';

import type { FieldDef } from '../../api/generated';
import { useFieldFormatter } from '../../hooks/useFieldFormatter';
import type { RecordWithTitles } from '../../types/records';
import { getAmountCurrency } from '../../utils/recordFields';
import { Icon, ValueRow } from '../ui';
import { useFieldAction } from './useFieldAction';
import { useOpenRecord } from './useOpenRecord';

interface FieldValueRowProps {
  field: FieldDef;
  record: RecordWithTitles;
}

/** A field's label and value. Pressing it runs the field's action or opens the referenced record. */
export function FieldValueRow({ field, record }: FieldValueRowProps): ReactElement {
  const formatValue = useFieldFormatter();
  const getAction = useFieldAction(record);
  const openRecord = useOpenRecord();
  const { values, referenceTitles } = record;
  const value = values[field.key];
  const text = formatValue(field, value, { referenceTitles, currency: getAmountCurrency(values) });
  const action = getAction(field);

  if (field.type === 'reference' && typeof value === 'string' && referenceTitles[value]) {
    return (
      <ValueRow
        label={field.label}
        value={text}
        isLink
        trailing={<Icon name="chevron-forward" size={18} />}
        onPress={() => openRecord(value)}
      />
    );
  }
  if (action) {
    return (
      <ValueRow
        label={field.label}
        value={text.replace(/^https:\/\//, '')}
        icon={action.icon}
        accessibilityLabel={`${field.label}, ${text}, ${action.label}`}
        onPress={action.onPress}
      />
    );
  }
  return <ValueRow label={field.label} value={text} isStrong={field.key === 'amount'} />;
}
