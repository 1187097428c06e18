import { gameFormatSchema } from '@hockey/core/records/game';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../state/SettingsProvider';
import { RowCard } from '../../ui/Card';
import { StepperRow } from '../../ui/forms/StepperRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { useUpdateSettings } from './useUpdateSettings';

export function GameDefaultsSection(): ReactNode {
  const { t } = useTranslation(['settings', 'games', 'common']);
  const settings = useSettings();
  const saveSettings = useUpdateSettings();
  return (
    <>
      <SectionHeading title={t('defaults.title')} />
      <RowCard>
        <StepperRow
          title={t('games:form.periods')}
          schema={gameFormatSchema.shape.periods}
          value={settings.defaultPeriods}
          onChange={(defaultPeriods) => saveSettings({ defaultPeriods })}
        />
        <StepperRow
          title={t('games:form.periodMinutes')}
          schema={gameFormatSchema.shape.periodMinutes}
          value={settings.defaultPeriodMinutes}
          formatValue={(minutes) => t('common:minutes', { minutes })}
          onChange={(defaultPeriodMinutes) => saveSettings({ defaultPeriodMinutes })}
        />
      </RowCard>
      <Text variant="caption" color="textMuted">
        {t('defaults.hint')}
      </Text>
    </>
  );
}
