import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';

interface ClosingAction {
  runAction: () => void;
  /** Stays true after success, so that a second tap does nothing while the screen closes. */
  isBusy: boolean;
}

/** Runs a local write, then shows the message that it resolves to and closes the screen. */
export function useClosingAction(action: () => Promise<string>): ClosingAction {
  const navigation = useNavigation();
  const showToast = useToast();
  const { mutate, isPending, isSuccess } = useLocalWrite(action, message => {
    showToast(message);
    // The user may have closed the screen during the write.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return { runAction: () => mutate(), isBusy: isPending || isSuccess };
}
