import { type Settings, settingsSchema } from '../config/settings';
import type { Runtime } from './runtime';

const STORAGE_KEY = 'settings';

export async function loadSettings({ services, settings }: Runtime): Promise<void> {
  const json = await services.keyValueStorage.getItem(STORAGE_KEY);
  settings.setState(settingsSchema.parse(JSON.parse(json ?? '{}')));
}

export function saveSettings(
  { services, settings }: Runtime,
  changes: Partial<Settings>,
): Promise<void> {
  settings.setState(changes);
  return services.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(settings.getState()));
}
