import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useToast } from './ToastProvider';

interface PermissionPromptProps {
  icon: IconName;
  title: string;
  message: string;
  /** True when only the system settings can grant the permission. */
  isBlocked: boolean;
  requestLabel: string;
  onRequest: () => void;
}

export function PermissionPrompt({
  isBlocked,
  requestLabel,
  onRequest,
  ...contentProps
}: PermissionPromptProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  function openSettings(): void {
    links.openSettings().catch(() => showToast(t('errors.unexpected'), 'error'));
  }

  const action = isBlocked
    ? { label: t('openSettings'), onPress: openSettings }
    : { label: requestLabel, onPress: onRequest };
  return <EmptyState {...contentProps} action={action} />;
}
