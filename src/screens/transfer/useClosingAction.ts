import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';

interface ClosingAction {
  runAction: () => void;
  /** Stays true after success, so that a second tap does nothing while the screen closes. */
  isBusy: boolean;
}

/** Runs a local write, then shows the message that it resolves to and closes the screen. */
export function useClosingAction(action: () => Promise<string>): ClosingAction {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: action,
    onSuccess: message => {
      showToast(message);
      navigation.goBack();
    },
    onError: () => showToast(t('errors.saveFailed'), 'error'),
  });
  return { runAction: () => mutate(), isBusy: isPending || isSuccess };
}
