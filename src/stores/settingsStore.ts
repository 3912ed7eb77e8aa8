import { createStore, type StoreApi } from 'zustand/vanilla';
import { findBestLanguage, type Language } from '../domain/language';
import type { Settings } from '../domain/settings';
import { serializeDocument } from '../storage/documents';
import type { StoreContext } from './storeContext';
import { subscribeToValue } from './subscribeToValue';

interface SettingsState {
  settings: Settings;
  /** `settings.language`, with `system` resolved. */
  language: Language;
  updateSettings: (changes: Partial<Settings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({
  services,
  i18n,
  storage,
  initialDocuments,
  addCleanup,
}: StoreContext): SettingsStore {
  /** Switches `i18n` before the state changes, so that subscribers translate into the new language. */
  function applyLanguage(settings: Settings): Language {
    const language =
      settings.language === 'system'
        ? findBestLanguage(services.deviceLocale.getLanguageTags())
        : settings.language;
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
    return language;
  }

  const store = createStore<SettingsState>((set, get) => ({
    settings: initialDocuments.settings,
    language: applyLanguage(initialDocuments.settings),
    updateSettings: changes => {
      const settings = { ...get().settings, ...changes };
      storage.enqueueWrite(serializeDocument('settings', settings));
      set({ settings, language: applyLanguage(settings) });
    },
  }));

  services.nativeTheme.setTheme(initialDocuments.settings.theme);
  subscribeToValue(
    store,
    state => state.settings.theme,
    theme => services.nativeTheme.setTheme(theme),
  );

  // The device's language can change while the app is in the background.
  addCleanup(
    services.appLifecycle.subscribe(() =>
      store.setState(({ settings }) => ({ language: applyLanguage(settings) })),
    ),
  );
  return store;
}
