import type { ReactElement, ReactNode } from 'react';
import { ConfirmProvider } from './ConfirmProvider';
import { SheetHost, SheetProvider } from './SheetProvider';
import { ToastProvider } from './ToastProvider';

/** Hosts toasts, sheets and confirmations. A sheet's content sees only the contexts above this. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <ToastProvider>
      <SheetProvider>
        <ConfirmProvider>
          <SheetHost>{children}</SheetHost>
        </ConfirmProvider>
      </SheetProvider>
    </ToastProvider>
  );
}
