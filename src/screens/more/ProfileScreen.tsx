import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Banner,
  Card,
  Column,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollContent,
  Section,
  SkeletonDetail,
  Text,
  ValueRow,
} from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useCurrentUser } from '../../hooks/useUsers';
import { formatServerAddress } from '../../utils/formatServerAddress';
import { RightsSection } from './RightsSection';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('more');
  const { serverUrl } = useAccount();
  const userQuery = useCurrentUser();
  return (
    <Screen header={<ScreenHeader title={t('profile.title')} />}>
      <QueryState query={userQuery} skeleton={<SkeletonDetail />}>
        {user => (
          <ScrollContent>
            <Column gap="sm" style={styles.header}>
              <Avatar name={user.displayName} size="large" tone="blue" />
              <Text role="heading" variant="heading" align="center">
                {user.displayName}
              </Text>
            </Column>
            <Section title={t('profile.account')}>
              <Card>
                <ValueRow label={t('profile.userName')} value={user.systemLogin} />
                {user.email ? <ValueRow label={t('profile.email')} value={user.email} /> : null}
                <ValueRow label={t('profile.server')} value={formatServerAddress(serverUrl)} />
              </Card>
            </Section>
            <RightsSection user={user} />
            <Banner message={t('profile.managedElsewhere')} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
});
