import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ui';
import type { FileTarget } from '../../types/files';

interface FileSourceSheetProps {
  isOpen: boolean;
  title: string;
  target: FileTarget;
  onChooseFile: () => void;
  onClose: () => void;
}

export function FileSourceSheet({
  target,
  onChooseFile,
  ...sheetProps
}: FileSourceSheetProps): ReactElement {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          label: t('takePhoto'),
          icon: 'camera-outline',
          onPress: () => navigation.navigate('Camera', { target }),
        },
        { label: t('chooseFile'), icon: 'folder-open-outline', onPress: onChooseFile },
      ]}
    />
  );
}
