import { version } from '../../package.json';
import type { Services } from '../../src/services';
import { fakeBackgroundFetch } from './backgroundFetch';
import { addDatabaseFaults } from './databaseFaults';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeRefreshControl } from './FakeRefreshControl';
import { createFakeFieldServices } from './fieldServices';
import { fakeLinks } from './links';
import { fakeLocale } from './locale';
import { createFakeMediaServices } from './mediaServices';
import { fakeNetwork } from './network';
import { fakePermissions } from './permissions';
import { createFakeSqlite } from './sqlite';
import { fakeKeychain, fakeKeyValueStorage } from './storage';
import { fakeTransport } from './transport';

export function createFakeServices(): Services {
  return {
    ...createFakeMediaServices(),
    ...createFakeFieldServices(),
    buildConfig: {
      appVersion: version,
      defaultServerUrl: `${location.origin}/api`,
      allowsLoopbackHttp: true,
    },
    backgroundFetch: fakeBackgroundFetch,
    keychain: fakeKeychain,
    keyValueStorage: fakeKeyValueStorage,
    links: fakeLinks,
    locale: fakeLocale,
    network: fakeNetwork,
    permissions: fakePermissions,
    // The preview draws no system dialogs or bars.
    setSystemColorScheme: () => undefined,
    sqlite: addDatabaseFaults(createFakeSqlite()),
    transport: fakeTransport,
    DatePicker: FakeDatePicker,
    datePickerPresentation: 'inline',
    RefreshControl: FakeRefreshControl,
  };
}
