import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';
import type { Session } from '../session/runtime';

export function useSession(): Session {
  return useStore(useRuntime().session);
}
