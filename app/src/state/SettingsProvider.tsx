import { resolveLanguage } from '@hockey/core/locales/languages';
import { createTranslator, type Translator } from '@hockey/core/locales/translator';
import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { getSettings, type Settings } from '../data/settings';
import { useServices } from '../services/ServicesContext';
import { ThemeContext, THEMES, useTheme } from '../ui/theme';
import { useDatabase } from './DatabaseProvider';

const SettingsContext = createContext<Settings | null>(null);
const ReportTranslatorContext = createContext<Translator | null>(null);

/** Provides the settings, and the theme and report language that they select. */
export function SettingsProvider({
  initialSettings,
  children,
}: {
  initialSettings: Settings;
  children: ReactNode;
}): ReactNode {
  const database = useDatabase();
  const { listDeviceLanguages, setNativeTheme } = useServices();
  const systemTheme = useTheme();
  const { data: settings } = useQuery({
    queryKey: ['settings'],
    queryFn: () => getSettings(database),
    initialData: initialSettings,
  });
  const language = settings.language ?? resolveLanguage(listDeviceLanguages());
  const translator = useMemo(() => createTranslator(language), [language]);

  useEffect(() => setNativeTheme(settings.theme), [setNativeTheme, settings.theme]);

  return (
    <SettingsContext value={settings}>
      <ReportTranslatorContext value={translator}>
        <ThemeContext value={settings.theme === 'system' ? systemTheme : THEMES[settings.theme]}>
          {children}
        </ThemeContext>
      </ReportTranslatorContext>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings was called outside SettingsProvider');
  return settings;
}

/** The translator for statistics screens and reports. Other screens use `UI_TRANSLATOR`. */
export function useReportTranslator(): Translator {
  const translator = use(ReportTranslatorContext);
  if (!translator) throw new Error('useReportTranslator was called outside SettingsProvider');
  return translator;
}
