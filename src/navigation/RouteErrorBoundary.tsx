import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ErrorState, Screen, ScreenHeader } from '../components/ui';
import { useRuntime } from '../context/RuntimeContext';

interface RouteErrorBoundaryProps {
  hasBackButton?: boolean;
  children: ReactNode;
}

/** Replaces a screen that throws while rendering with a message and Retry. */
export function RouteErrorBoundary({
  hasBackButton,
  children,
}: RouteErrorBoundaryProps): ReactElement {
  const { logger } = useRuntime();

  function renderFallback({
    resetErrorBoundary,
  }: {
    resetErrorBoundary: () => void;
  }): ReactElement {
    return (
      <Screen header={hasBackButton && <ScreenHeader title="Tereno" />}>
        <ErrorState onRetry={resetErrorBoundary} />
      </Screen>
    );
  }

  return (
    <ErrorBoundary
      fallbackRender={renderFallback}
      onError={error => logger.error('screen', 'Rendering failed', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

interface StackScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

const STACK_ROOT_ROUTES = ['Tabs', 'Agendas'];

export function renderStackScreen({ route, children }: StackScreenLayoutProps): ReactElement {
  return (
    <RouteErrorBoundary hasBackButton={!STACK_ROOT_ROUTES.includes(route.name)}>
      {children}
    </RouteErrorBoundary>
  );
}

export function renderTabScreen({ children }: { children: ReactElement }): ReactElement {
  return <RouteErrorBoundary>{children}</RouteErrorBoundary>;
}
