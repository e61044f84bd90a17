import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native';
import { runBackgroundSync } from './src/session/runBackgroundSync';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

services.backgroundFetch
  .registerTask(signal => runBackgroundSync(services, signal))
  .catch(status => console.warn('Background fetch is unavailable, status:', status));
