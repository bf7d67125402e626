import {useMemo, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../i18n/createI18n';
import {matchLanguage} from '../../i18n/languages';
import {useDependencies} from '../../shared/hooks/useDependencies';
import {selectIsForeground} from '../../store/connection/connection.slice';
import {useAppSelector} from '../../store/hooks';
import {selectPreferences} from '../../store/preferences/preferences.slice';

interface TranslationProviderProps {
  children: ReactNode;
}

export function TranslationProvider({children}: TranslationProviderProps) {
  const {locale} = useDependencies();
  const preferences = useAppSelector(selectPreferences);
  // Renders again on return from the system settings, where the device language changes.
  useAppSelector(selectIsForeground);
  const language =
    preferences.language === 'system'
      ? matchLanguage(locale.getLanguageCodes())
      : preferences.language;
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
