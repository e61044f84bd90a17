import '@fontsource-variable/inter';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../../App';
import { runBackgroundSync } from '../../src/session/runBackgroundSync';
import { createFakeServices } from '../fakes';
import { Preview } from './Preview';
import './preview.css';

// The bottom sheet's text input calls this on blur, and react-native-web has only its older name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField as never;

// On by default only on a phone. Without it, inactive tabs stay displayed behind the active one.
enableScreens();

const root = createRoot(document.getElementById('root')!);

async function startApp(): Promise<void> {
  const services = createFakeServices();
  await services.backgroundFetch.registerTask(signal => runBackgroundSync(services, signal));
  root.render(
    <Preview>
      <App services={services} />
    </Preview>,
  );
}

root.render(
  <p className="tab-notice">
    Tereno is open in another tab. Close that tab, or use a private window as a second phone.
  </p>,
);

// Only one tab can open the SQLite files, so the lock is held until this tab closes.
void navigator.locks.request('phone', async () => {
  await startApp();
  await new Promise(() => {});
});
