import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => {
  throw new Error('useConfirm requires a ConfirmProvider ancestor');
});

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback<Confirm>(
    confirmation => new Promise(resolve => setPending({ ...confirmation, resolve })),
    [],
  );

  // A confirmation that is replaced or unmounted without an answer counts as cancelled.
  useEffect(() => () => pending?.resolve(false), [pending]);

  function resolveConfirmation(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      <Sheet
        isOpen={pending !== null}
        onClose={() => resolveConfirmation(false)}
        title={pending?.title ?? ''}
        message={pending?.message}
      >
        {pending && (
          <Button
            variant={pending.isDestructive ? 'danger' : 'primary'}
            label={pending.confirmLabel}
            onPress={() => resolveConfirmation(true)}
          />
        )}
        <Button
          variant="secondary"
          label={t('cancel')}
          onPress={() => resolveConfirmation(false)}
        />
      </Sheet>
    </ConfirmContext>
  );
}

/** Returns a function that asks in a sheet. It resolves with false when the sheet is dismissed. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
