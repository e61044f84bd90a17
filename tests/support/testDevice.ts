import type { Services } from '../../src/services';
import type { FileStore } from '../../src/services/mediaServices';
import type { NetworkState } from '../../src/services/network';
import { TestSqlite } from './testSqlite';
import { TestTransport } from './testTransport';

/** The state of a phone that outlives the app's process. */
export class TestDevice {
  readonly sqlite = new TestSqlite();
  readonly transport = new TestTransport();
  readonly storage = new Map<string, string>();
  readonly keychain = { secret: null as string | null, isLocked: false };
  readonly deletedFileDirectories: string[] = [];
  private network: NetworkState = { isConnected: true, isCellular: false };
  private readonly networkListeners = new Set<(state: NetworkState) => void>();
  private processId = 0;

  setConnection(connection: 'wifi' | 'cellular' | 'offline') {
    this.network = { isConnected: connection !== 'offline', isCellular: connection === 'cellular' };
    this.transport.isConnected = this.network.isConnected;
    this.networkListeners.forEach(listener => listener(this.network));
  }

  /** Afterwards, the services of the process can neither store nor send anything. */
  killProcess() {
    this.processId += 1;
    this.sqlite.dropConnections();
  }

  /** Returns the services that the data layer uses. A test adds others through `overrides`. */
  startProcess(overrides: Partial<Services> = {}): Services {
    this.killProcess();
    const { processId, storage, keychain } = this;
    const runInProcess = async <Result>(operation: () => Result): Promise<Awaited<Result>> => {
      if (processId !== this.processId) {
        throw new Error(`Process ${processId} was killed.`);
      }
      return await operation();
    };
    const accessKeychain = <Result>(operation: () => Result) =>
      keychain.isLocked
        ? Promise.reject(new Error('User interaction is not allowed.'))
        : runInProcess(operation);
    const fileStore: Partial<FileStore> = {
      deleteAccountFiles: async directory => void this.deletedFileDirectories.push(directory),
      listFiles: async () => [],
      getFreeBytes: async () => 1e9,
    };
    const services: Partial<Services> = {
      buildConfig: { appVersion: '1.0.0', defaultServerUrl: '', allowsLoopbackHttp: true },
      sqlite: this.sqlite,
      transport: {
        httpAdapter: request => runInProcess(() => this.transport.httpAdapter(request)),
        openWebSocket: (url, handlers) => this.transport.openWebSocket(url, handlers),
      },
      keychain: {
        getSecret: () => accessKeychain(() => keychain.secret),
        setSecret: secret => accessKeychain(() => void (keychain.secret = secret)),
        deleteSecret: () => accessKeychain(() => void (keychain.secret = null)),
      },
      keyValueStorage: {
        getItem: key => runInProcess(() => storage.get(key) ?? null),
        setItem: (key, value) => runInProcess(() => void storage.set(key, value)),
      },
      network: {
        getState: async () => this.network,
        addListener: listener => {
          this.networkListeners.add(listener);
          return () => this.networkListeners.delete(listener);
        },
      },
      permissions: {
        getPermissionStatus: async () => 'granted',
        requestPermission: async () => 'granted',
      },
      backgroundFetch: { registerTask: async () => undefined, isAvailable: async () => true },
      fileStore: fileStore as FileStore,
      ...overrides,
    };
    return services as Services;
  }
}
