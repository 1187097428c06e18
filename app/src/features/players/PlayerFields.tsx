import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/forms/Field';
import { FormTextField, NEXT_FIELD_PROPS } from '../../ui/forms/TextField';
import { layout, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { listPositionOptions } from './listPositionOptions';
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
    ...NEXT_FIELD_PROPS,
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
              options={listPositionOptions()}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
    </>
  );
}
