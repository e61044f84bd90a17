import { useToast } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import { useCloseScreen } from '../../hooks/useCloseScreen';

interface ClosingAction {
  runAction: () => void;
  /** Stays true after success, so that a second tap does nothing while the screen closes. */
  isBusy: boolean;
}

/** Runs a local write, then shows the message that it resolves to and closes the screen. */
export function useClosingAction(action: () => Promise<string>): ClosingAction {
  const closeScreen = useCloseScreen();
  const showToast = useToast();
  const { mutate, isPending, isSuccess } = useLocalWrite(action, message => {
    showToast(message);
    closeScreen();
  });
  return { runAction: () => mutate(), isBusy: isPending || isSuccess };
}
