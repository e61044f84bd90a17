import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntityChanges } from '../../hooks/useChanges';
import { Button } from '../ui';

interface TransferButtonProps {
  recordId: string;
  isPrimary: boolean;
}

export function TransferButton({ recordId, isPrimary }: TransferButtonProps): ReactElement {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const { data: changes } = useEntityChanges(recordId);
  // A new transfer would only wait behind a stopped one.
  const stoppedChange = changes?.find(
    ({ kind, state }) => kind === 'transfer' && state === 'invalid',
  );

  function openTransfer(): void {
    if (stoppedChange) {
      navigation.navigate('StoppedTransfer', { changeId: stoppedChange.id });
    } else {
      navigation.navigate('AssetTransfer', { recordId });
    }
  }

  return (
    <Button
      grow
      variant={isPrimary ? 'primary' : 'secondary'}
      icon="swap-horizontal-outline"
      label={t(stoppedChange ? 'stopped.title' : 'transfer')}
      onPress={openTransfer}
    />
  );
}
