import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RecordCard } from '../../components/records/RecordCard';
import {
  Banner,
  BottomPanel,
  Button,
  IconTile,
  LiveRegion,
  Row,
  Spinner,
  Text,
} from '../../components/ui';
import { CreateRecordButton } from './CreateRecordButton';
import type { CodeLookup } from './useCodeLookup';

interface LookupPanelProps {
  lookup: CodeLookup;
  onRescan: () => void;
}

export function LookupPanel({ lookup, onRescan }: LookupPanelProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  return (
    <BottomPanel>
      <LookupResult lookup={lookup} />
      <Button
        variant="secondary"
        label={t(lookup.matches ? 'rescan' : 'common:cancel')}
        onPress={onRescan}
      />
    </BottomPanel>
  );
}

function LookupResult({ lookup }: { lookup: CodeLookup }): ReactElement {
  const { t } = useTranslation('scan');
  if (!lookup.matches) {
    return <LookupHeader lookup={lookup} title={t('searching')} leading={<Spinner />} />;
  }
  const { records, isServerUnchecked } = lookup.matches;
  if (records.length > 0) {
    return (
      <>
        <LookupHeader
          lookup={lookup}
          title={t('matches', { count: records.length })}
          leading={<IconTile icon="albums-outline" tone="blue" />}
        />
        <ScrollView style={styles.matches}>
          <RecordCard records={records} />
        </ScrollView>
      </>
    );
  }
  return (
    <>
      <LookupHeader
        lookup={lookup}
        title={t(isServerUnchecked ? 'unknown.localTitle' : 'unknown.title')}
        leading={<IconTile icon="help-circle-outline" tone="amber" />}
      />
      {isServerUnchecked && (
        <Banner icon="cloud-offline-outline" message={t('unknown.serverUnchecked')} />
      )}
      <CreateRecordButton code={lookup.code} />
    </>
  );
}

interface LookupHeaderProps {
  lookup: CodeLookup;
  title: string;
  leading: ReactNode;
}

function LookupHeader({
  lookup: { format, code },
  title,
  leading,
}: LookupHeaderProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <LiveRegion announcement={title} style={styles.headerTexts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2} selectable>
          {format ? `${format} · ${code}` : code}
        </Text>
      </LiveRegion>
    </Row>
  );
}

const styles = StyleSheet.create({
  matches: { maxHeight: 240 },
  headerTexts: { flex: 1 },
});
