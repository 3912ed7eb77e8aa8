import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OptionSheet } from '../../components/common/OptionSheet';
import { LANGUAGES, type Language } from '../../domain/language';
import { THEME_PREFERENCES, type Settings } from '../../domain/settings';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';

const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

/** Never translated, so that each is recognizable from any other language. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  fr: 'Français',
  es: 'Español',
};

export function AppearanceGroup(): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const settings = useStoreValue(settingsStore, state => state.settings);
  const { updateSettings } = settingsStore.getState();
  const [visibleSheet, setVisibleSheet] = useState<'theme' | 'language' | null>(
    null,
  );

  function getLanguageLabel(language: Settings['language']): string {
    return language === 'system'
      ? t('settings.systemLanguage')
      : LANGUAGE_NAMES[language];
  }

  return (
    <>
      <ListGroup label={t('settings.groups.appearance')}>
        <ListRow
          icon={SunMoon}
          label={t('settings.theme')}
          value={t(`settings.themes.${settings.theme}`)}
          onPress={() => setVisibleSheet('theme')}
        />
        <ListRow
          icon={Languages}
          label={t('settings.language')}
          value={getLanguageLabel(settings.language)}
          onPress={() => setVisibleSheet('language')}
        />
      </ListGroup>
      <OptionSheet
        isVisible={visibleSheet === 'theme'}
        onClose={() => setVisibleSheet(null)}
        title={t('settings.theme')}
        options={THEME_PREFERENCES.map(value => ({
          value,
          label: t(`settings.themes.${value}`),
        }))}
        value={settings.theme}
        onChange={theme => updateSettings({ theme })}
      />
      <OptionSheet
        isVisible={visibleSheet === 'language'}
        onClose={() => setVisibleSheet(null)}
        title={t('settings.language')}
        options={LANGUAGE_PREFERENCES.map(value => ({
          value,
          label: getLanguageLabel(value),
        }))}
        value={settings.language}
        onChange={language => updateSettings({ language })}
      />
    </>
  );
}
