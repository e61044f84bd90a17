import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlacementText } from '../../components/assets/usePlacementText';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import { Card, IconButton, IconTile, ListRow, Section, StatusLine } from '../../components/ui';
import { getPlacement } from '../../utils/transferRules';
import { AssetSearchButton } from './AssetSearchButton';
import type { TransferItem } from './transferItems';

interface AssetListProps {
  items: TransferItem[];
  error?: string;
  onAdd: (recordId: string) => void;
  onRemove: (recordId: string) => void;
}

export function AssetList({ items, error, onAdd, onRemove }: AssetListProps): ReactElement {
  const { t } = useTranslation('transfers');
  const isEmpty = items.length === 0;
  return (
    <Section
      title={isEmpty ? t('list.title') : t('list.count', { count: items.length })}
      right={<AssetSearchButton onSelect={onAdd} />}
    >
      <Card>
        {isEmpty && (
          <ListRow
            leading={<IconTile icon="barcode-outline" tone={error ? 'red' : 'gray'} />}
            title={error ?? t('list.emptyTitle')}
            titleColor={error ? 'red' : undefined}
            subtitle={t('list.emptyMessage')}
          />
        )}
        {items.map(item => (
          <AssetRow key={item.record.id} item={item} onRemove={onRemove} />
        ))}
      </Card>
    </Section>
  );
}

interface AssetRowProps {
  item: TransferItem;
  onRemove: (recordId: string) => void;
}

// Each scan reads all assets again, so rows are compared by value to render only the new one.
const AssetRow = memo(function AssetRowView({
  item: { record, agenda, problem },
  onRemove,
}: AssetRowProps): ReactElement {
  const { t } = useTranslation('transfers');
  const formatPlacement = usePlacementText();
  return (
    <ListRow
      leading={<AgendaIcon agenda={agenda} />}
      title={record.title}
      subtitle={[record.key, t('now', { placement: formatPlacement(getPlacement(record)) })]}
      footer={problem && <StatusLine color="amber" message={t(`statuses.${problem}`)} />}
      action={
        <IconButton
          icon="close-circle-outline"
          color="textMuted"
          label={t('list.remove', { title: record.title })}
          onPress={() => onRemove(record.id)}
        />
      }
    />
  );
}, isEqual);
