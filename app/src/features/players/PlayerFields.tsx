import { POSITIONS } from '@hockey/core/records/player';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { Field } from '../../ui/forms/Field';
import { FormTextField } from '../../ui/forms/TextField';
import { layout, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import type { PlayerForm } from './usePlayerForm';

export function PlayerFields({
  form: { control, setFocus },
  shouldAutoFocus,
}: {
  form: PlayerForm;
  shouldAutoFocus: boolean;
}): ReactNode {
  const { t } = useTranslation(['players', 'common']);
  const nameProps = {
    control,
    autoCapitalize: 'words',
    returnKeyType: 'next',
    submitBehavior: 'submit',
    style: layout.fill,
  } as const;
  return (
    <>
      <Row gap="md" style={layout.alignTop}>
        <FormTextField
          {...nameProps}
          name="firstName"
          label={t('form.firstName')}
          invalidMessage={t('common:invalid.text')}
          autoFocus={shouldAutoFocus}
          onSubmitEditing={() => setFocus('lastName')}
        />
        <FormTextField
          {...nameProps}
          name="lastName"
          label={t('form.lastName')}
          invalidMessage={t('common:invalid.name')}
          onSubmitEditing={() => setFocus('number')}
        />
      </Row>
      <FormTextField
        control={control}
        name="number"
        label={t('form.number')}
        hint={t('form.numberHint')}
        invalidMessage={t('form.invalidNumber')}
        inputMode="numeric"
      />
      <Field label={t('form.position')}>
        <Controller
          control={control}
          name="position"
          render={({ field }) => (
            <SegmentedControl
              label={t('form.position')}
              options={POSITIONS.map((value) => ({
                value,
                label: UI_TRANSLATOR.t(`positions.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
    </>
  );
}
