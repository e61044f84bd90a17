import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { OverlayProvider } from '../../src/components/ui';
import { createI18n } from '../../src/i18n/createI18n';

const i18n = createI18n('en');

export function UiProviders({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <OverlayProvider>{children}</OverlayProvider>
    </I18nextProvider>
  );
}

/** Renders a component that needs texts, sheets or toasts, but no account. */
export function renderUi(element: ReactElement) {
  return render(element, { wrapper: UiProviders });
}
