import { joinLabels } from '@hockey/core/locales/gameLabels';
import { LANGUAGES, resolveLanguage, type Language } from '@hockey/core/locales/languages';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useSettings } from '../../state/SettingsProvider';
import { IconBadge } from '../../ui/Badge';
import { RowCard } from '../../ui/Card';
import { ListRow, RadioRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Sheet, SheetPage } from '../../ui/Sheet';
import { useUpdateSettings } from './useUpdateSettings';

export function LanguageSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { listDeviceLanguages } = useServices();
  const settings = useSettings();
  const saveSettings = useUpdateSettings();
  const [isPicking, setIsPicking] = useState(false);

  function getLanguageName(language: Language | null): string {
    const name = t(`language.names.${language ?? resolveLanguage(listDeviceLanguages())}`);
    return language ? name : joinLabels([t('language.device'), name]);
  }

  async function selectLanguage(language: Language | null): Promise<void> {
    if (await saveSettings({ language })) setIsPicking(false);
  }

  return (
    <>
      <SectionHeading title={t('reports')} />
      <RowCard>
        <ListRow
          title={t('language.title')}
          subtitle={getLanguageName(settings.language)}
          leading={<IconBadge icon={Languages} />}
          onPress={() => setIsPicking(true)}
        />
      </RowCard>
      {isPicking && (
        <Sheet onClose={() => setIsPicking(false)}>
          <SheetPage title={t('language.title')} subtitle={t('language.hint')}>
            <View role="radiogroup" aria-label={t('language.title')}>
              <RowCard>
                {[null, ...LANGUAGES].map((language) => (
                  <RadioRow
                    key={language ?? 'device'}
                    title={getLanguageName(language)}
                    isChecked={language === settings.language}
                    onPress={() => selectLanguage(language)}
                  />
                ))}
              </RowCard>
            </View>
          </SheetPage>
        </Sheet>
      )}
    </>
  );
}
