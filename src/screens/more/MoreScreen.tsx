import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  ListRow,
  MenuRow,
  QueryState,
  Screen,
  ScrollContent,
  SkeletonList,
  TabHeader,
  Text,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useCurrentUser } from '../../hooks/useUsers';
import type { TabScreenProps } from '../../types/navigation';
import { formatServerAddress } from '../../utils/formatServerAddress';
import { SettingsSection } from './SettingsSection';
import { SignOutRow } from './SignOutRow';
import { SyncStatusRow } from './SyncStatusRow';

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const { serverUrl, services } = useAccount();
  const userQuery = useCurrentUser();
  return (
    <Screen header={<TabHeader title={t('common:tabs.more')} />}>
      <ScrollContent>
        <QueryState query={userQuery} skeleton={<SkeletonList rowCount={1} />}>
          {user => (
            <Card>
              <ListRow
                title={user.displayName}
                subtitle={user.email || user.systemLogin}
                leading={<Avatar name={user.displayName} size="large" tone="blue" />}
                accessibilityLabel={`${t('profile.title')}: ${user.displayName}`}
                hasChevron
                onPress={() => navigation.navigate('Profile')}
              />
            </Card>
          )}
        </QueryState>
        <Card>
          <SyncStatusRow />
        </Card>
        <SettingsSection />
        <Card>
          <MenuRow
            icon="pulse-outline"
            label={t('diagnostics.title')}
            onPress={() => navigation.navigate('Diagnostics')}
          />
          <SignOutRow />
        </Card>
        <Text variant="caption" color="textMuted" align="center">
          Tereno {services.buildConfig.appVersion} · {formatServerAddress(serverUrl)}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
