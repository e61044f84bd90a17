import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Fills a screen whose subject no longer exists, and offers the way back. */
export function UnavailableState(
  props: Omit<ComponentProps<typeof EmptyState>, 'action'>,
): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      tone="gray"
      {...props}
      action={{ label: t('goBack'), onPress: navigation.goBack }}
    />
  );
}
