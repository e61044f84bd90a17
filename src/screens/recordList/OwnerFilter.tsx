import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UserPickerSheet } from '../../components/records/UserPickerSheet';
import { Chip, useDisclosure } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import { useUserName } from '../../hooks/useUsers';

interface OwnerFilterProps {
  value: string | null;
  onChange: (ownerId: string | null) => void;
}

export function OwnerFilter({ value, onChange }: OwnerFilterProps): ReactElement {
  const { t } = useTranslation('records');
  const { userId } = useAccount();
  const getUserName = useUserName();
  const sheet = useDisclosure();
  const ownerName = value && (value === userId ? t('filters.me') : getUserName(value));

  return (
    <>
      <Chip
        label={ownerName ? `${t('owner')}: ${ownerName}` : t('owner')}
        isSelected={value !== null}
        hasMenu
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      <UserPickerSheet
        isOpen={sheet.isOpen}
        title={t('owner')}
        selectedId={value}
        // Deactivated users still own records.
        filterUser={() => true}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}
