import type { ReactElement } from 'react';
import { AccountProvider } from '../context/AccountContext';
import { useSession } from '../hooks/useSession';
import { LaunchFailureScreen } from '../screens/launch/LaunchFailureScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { RootNavigator } from './RootNavigator';

/** The navigator exists only while signed in, so no screen or sheet outlives its account. */
export function SessionRouter(): ReactElement {
  const session = useSession();
  switch (session.status) {
    case 'starting':
      return <LaunchScreen />;
    case 'failed':
      return <LaunchFailureScreen />;
    case 'signedOut':
      return <SignInScreen session={session} />;
    case 'signedIn':
      return (
        <AccountProvider account={session.account}>
          <RootNavigator />
        </AccountProvider>
      );
  }
}
