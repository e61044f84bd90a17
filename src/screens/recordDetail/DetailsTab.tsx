import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldValueRow } from '../../components/records/FieldValueRow';
import { LineItems } from '../../components/records/LineItems';
import type { RecordViewProps } from '../../components/records/recordViewProps';
import { Card, Section, Text } from '../../components/ui';
import { getAmountCurrency, getFilledFields, groupFieldsBySection } from '../../utils/recordFields';
import { ReferringRecords } from './ReferringRecords';

export function DetailsTab({ record, agenda }: RecordViewProps): ReactElement {
  const { t } = useTranslation('records');
  const sections = groupFieldsBySection(getFilledFields(agenda, record.values));

  return (
    <>
      {sections.length === 0 && (
        <Card isPadded>
          <Text variant="note" color="textMuted" align="center">
            {t('detail.noValues')}
          </Text>
        </Card>
      )}
      {sections.map(({ title, fields }) => {
        const rows = fields
          .filter(field => field.type !== 'table')
          .map(field => <FieldValueRow key={field.key} field={field} record={record} />);
        return (
          <Fragment key={title ?? ''}>
            {rows.length > 0 && (
              <Section title={title ?? t('detail.general')}>
                <Card>{rows}</Card>
              </Section>
            )}
            {fields
              .filter(field => field.type === 'table')
              .map(field => (
                <LineItems
                  key={field.key}
                  field={field}
                  rows={record.values[field.key]}
                  currency={getAmountCurrency(record.values)}
                />
              ))}
          </Fragment>
        );
      })}
      <ReferringRecords recordId={record.id} />
    </>
  );
}
