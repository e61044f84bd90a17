import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlacementText } from '../../components/assets/usePlacementText';
import { AgendaIcon } from '../../components/records/AgendaIcon';
import { Card, Icon, IconButton, IconTile, ListRow, Row, Section, Text } from '../../components/ui';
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
          <AssetRow key={item.record.id} item={item} onRemove={() => onRemove(item.record.id)} />
        ))}
      </Card>
    </Section>
  );
}

interface AssetRowProps {
  item: TransferItem;
  onRemove: () => void;
}

function AssetRow({ item: { record, agenda, problem }, onRemove }: AssetRowProps): ReactElement {
  const { t } = useTranslation('transfers');
  const formatPlacement = usePlacementText();
  return (
    <ListRow
      leading={<AgendaIcon agenda={agenda} />}
      title={record.title}
      subtitle={[record.key, t('now', { placement: formatPlacement(getPlacement(record)) })]}
      footer={
        problem && (
          <Row gap="xs">
            <Icon name="alert-circle" size={14} color="amber" />
            <Text variant="caption" color="amber" style={styles.problem}>
              {t(`statuses.${problem}`)}
            </Text>
          </Row>
        )
      }
      action={
        <IconButton
          icon="close-circle-outline"
          color="textMuted"
          label={t('list.remove', { title: record.title })}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  problem: { flexShrink: 1 },
});
