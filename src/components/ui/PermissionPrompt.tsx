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
  /** Asks for the permission. Without it, the prompt leads to the system settings. */
  requestAction?: { label: string; onPress: () => void };
}

export function PermissionPrompt({
  requestAction,
  ...contentProps
}: PermissionPromptProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const showToast = useToast();

  function openSettings(): void {
    links.openSettings().catch(() => showToast(t('errors.unexpected'), 'error'));
  }

  const action = requestAction ?? { label: t('openSettings'), onPress: openSettings };
  return <EmptyState {...contentProps} action={action} />;
}
