import type { Settings } from '../types/records';
import { useAppContext } from './useAppContext';
import { useDocument } from './useDocument';

export function useSettings() {
  const { store } = useAppContext();
  const settings = useDocument('settings');

  function toggleSetting(name: keyof Settings): void {
    void store.updateDocument('settings', current => ({ ...current, [name]: !settings[name] }));
  }

  return { settings, toggleSetting };
}
