import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { PermissionName } from '../../src/services/permissions';

const MAX_LOG_LENGTH = 20;

export type Connection = 'wifi' | 'cellular' | 'offline';

/** `ask`: not requested yet, and the user allows it when the app asks. */
export type PermissionChoice = 'allowed' | 'ask' | 'denied';

interface DeviceState {
  connection: Connection;
  language: 'en' | 'cs';
  screenWidth: '320' | '390' | '430';
  textSize: '100%' | '135%';
  permissions: Record<PermissionName, PermissionChoice>;
  /** What the app asked of the operating system, newest first. */
  log: string[];
}

export const deviceStore = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      connection: 'wifi',
      language: navigator.language.startsWith('cs') ? 'cs' : 'en',
      screenWidth: '390',
      textSize: '100%',
      permissions: { camera: 'allowed', location: 'allowed' },
      log: [],
    }),
    {
      name: 'device',
      partialize: ({ log, ...settings }) => settings,
    },
  ),
);

export function isOffline(): boolean {
  return deviceStore.getState().connection === 'offline' || !navigator.onLine;
}

export function setPermissionChoice(name: PermissionName, choice: PermissionChoice): void {
  deviceStore.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: choice } }));
}

export function logDeviceEvent(text: string): void {
  deviceStore.setState(({ log }) => ({ log: [text, ...log].slice(0, MAX_LOG_LENGTH) }));
}
