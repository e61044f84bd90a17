import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { spacing, type Tone } from '../../theme';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Scrollable } from './ScrollContent';
import { Text } from './Text';

/** On a shorter screen, the large icon would push the action out of view. */
const MIN_HEIGHT_FOR_LARGE_ICON = 640;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; icon?: IconName; onPress: () => void };
  children?: ReactNode;
}

interface ErrorStateProps {
  onRetry: () => void;
  title?: string;
  message?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const iconSize = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_LARGE_ICON ? 'large' : 'medium';
  return (
    <Scrollable>
      <FadeIn style={styles.container}>
        <IconTile icon={icon} tone={tone} size={iconSize} />
        <Column gap="sm" style={styles.texts}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" align="center">
              {message}
            </Text>
          ) : null}
        </Column>
        {action && (
          <View style={styles.action}>
            <Button {...action} />
          </View>
        )}
        {children}
      </FadeIn>
    </Scrollable>
  );
}

export function ErrorState({ onRetry, title, message }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="red"
      title={title ?? t('loadFailure.title')}
      message={message ?? t('loadFailure.message')}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function NoResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="gray"
      title={t('noResults.title')}
      message={t('noResults.message', { searchText: searchText.trim() })}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
  },
  action: { minWidth: '55%', maxWidth: '100%' },
  texts: { width: '100%', maxWidth: 340 },
});
