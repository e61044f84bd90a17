import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Appearance, Platform, RefreshControl } from 'react-native';
import { defaultServerUrl, mapboxAccessToken } from '../../../app.json';
import { version } from '../../../package.json';
import type { Services } from '..';
import { platformTransport } from '../transport';
import { nativeBackgroundFetch } from './backgroundFetch';
import { createNativeFieldServices } from './fieldServices';
import { nativeKeychain } from './keychain';
import { nativeLinks } from './links';
import { nativeLocale } from './locale';
import { createNativeMediaServices } from './mediaServices';
import { NativeDatePicker } from './NativeDatePicker';
import { createNativeNetwork } from './network';
import { nativePermissions } from './permissions';
import { nativeSqlite } from './sqlite';

export function createNativeServices(): Services {
  return {
    ...createNativeMediaServices(),
    ...createNativeFieldServices({ mapboxAccessToken }),
    buildConfig: { appVersion: version, defaultServerUrl, allowsLoopbackHttp: __DEV__ },
    backgroundFetch: nativeBackgroundFetch,
    keychain: nativeKeychain,
    keyValueStorage: createAsyncStorage('settings'),
    links: nativeLinks,
    locale: nativeLocale,
    network: createNativeNetwork(),
    permissions: nativePermissions,
    setSystemColorScheme: Appearance.setColorScheme,
    sqlite: nativeSqlite,
    transport: platformTransport,
    DatePicker: NativeDatePicker,
    datePickerPresentation: Platform.OS === 'android' ? 'dialog' : 'inline',
    RefreshControl,
  };
}
