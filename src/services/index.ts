import type { ComponentType } from 'react';
import type { ColorSchemeName, RefreshControlProps } from 'react-native';
import type { BackgroundFetchService } from './backgroundFetch';
import type { DatePickerPresentation, DatePickerProps } from './datePicker';
import type { FieldServices } from './fieldServices';
import type { KeychainService } from './keychain';
import type { KeyValueStorageService } from './keyValueStorage';
import type { LinksService } from './links';
import type { LocaleService } from './locale';
import type { MediaServices } from './mediaServices';
import type { NetworkService } from './network';
import type { PermissionsService } from './permissions';
import type { SqliteService } from './sqlite';
import type { TransportService } from './transport';

export interface BuildConfig {
  appVersion: string;
  /** Prefilled at sign-in. When empty, the user enters the address. */
  defaultServerUrl: string;
  /** Permits `http` for loopback addresses. False in release builds. */
  allowsLoopbackHttp: boolean;
}

/** Everything that the app needs from the device. An entry point builds it and passes it to `App`. */
export interface Services extends MediaServices, FieldServices {
  buildConfig: BuildConfig;
  backgroundFetch: BackgroundFetchService;
  keychain: KeychainService;
  keyValueStorage: KeyValueStorageService;
  links: LinksService;
  locale: LocaleService;
  network: NetworkService;
  permissions: PermissionsService;
  /** Themes what the system draws for the app, such as dialogs. `unspecified` follows the phone. */
  setSystemColorScheme: (colorScheme: ColorSchemeName) => void;
  sqlite: SqliteService;
  transport: TransportService;
  DatePicker: ComponentType<DatePickerProps>;
  datePickerPresentation: DatePickerPresentation;
  RefreshControl: ComponentType<RefreshControlProps>;
}
