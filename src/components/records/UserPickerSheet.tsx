import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DirectoryUser } from '../../api/generated';
import { useAccount } from '../../context/AccountContext';
import { useUserDirectory } from '../../hooks/useUsers';
import { Avatar, OptionSheet } from '../ui';

interface UserPickerSheetProps {
  isOpen: boolean;
  title: string;
  selectedId?: string | null;
  /** By default the sheet lists active users. */
  filterUser?: (user: DirectoryUser) => boolean;
  /** Adds a first option that selects null. */
  noneLabel?: string;
  onSelect: (userId: string | null) => void;
  onClose: () => void;
}

/** A searchable list of users, with the signed-in user first. */
export function UserPickerSheet({
  selectedId,
  filterUser = user => user.active,
  noneLabel,
  ...sheetProps
}: UserPickerSheetProps): ReactElement {
  const { t } = useTranslation(['records', 'common']);
  const { userId } = useAccount();
  const { data: users = [] } = useUserDirectory();
  const userOptions = users
    .filter(filterUser)
    .sort((first, second) => Number(second.id === userId) - Number(first.id === userId))
    .map(user => ({
      value: user.id,
      label: user.displayName,
      description: user.id === userId ? t('common:you') : (user.nameQualifier ?? undefined),
      leading: <Avatar name={user.displayName} size="small" />,
    }));

  return (
    <OptionSheet<string | null>
      {...sheetProps}
      isSearchable
      options={noneLabel ? [{ value: null, label: noneLabel }, ...userOptions] : userOptions}
      selectedValue={selectedId}
      emptyMessage={t('picker.noUsers')}
    />
  );
}
