import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../config/settings';
import { useRuntime } from '../context/RuntimeContext';
import { saveSettings } from '../session/storedSettings';

interface SettingsControls {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsControls {
  const runtime = useRuntime();
  const updateSettings = useCallback(
    (changes: Partial<Settings>) => {
      saveSettings(runtime, changes).catch((error: unknown) =>
        runtime.logger.error('settings', 'Saving the settings failed', error),
      );
    },
    [runtime],
  );
  return { settings: useStore(runtime.settings), updateSettings };
}
