import { CLOCK_DIRECTIONS } from '@hockey/core/game/clockText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_SETTINGS } from '../../data/settings';
import { useSettings } from '../../state/SettingsProvider';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/forms/Field';
import { SectionHeading } from '../../ui/SectionHeading';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useUpdateSettings } from './useUpdateSettings';

export function DisplaySection(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const saveSettings = useUpdateSettings();
  return (
    <>
      <SectionHeading title={t('display')} />
      <Card>
        <Field label={t('clock.title')}>
          <SegmentedControl
            label={t('clock.title')}
            options={CLOCK_DIRECTIONS.map((value) => ({ value, label: t(`clock.${value}`) }))}
            value={settings.clockDirection}
            onChange={(clockDirection) => saveSettings({ clockDirection })}
          />
        </Field>
        <Field label={t('theme.title')}>
          <SegmentedControl
            label={t('theme.title')}
            options={THEME_SETTINGS.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={settings.theme}
            onChange={(theme) => saveSettings({ theme })}
          />
        </Field>
      </Card>
    </>
  );
}
