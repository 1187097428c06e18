import { getNumberedName } from '@hockey/core/records/player';
import type { ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GameSetup } from '../../../data/gameSetup';
import { ChipGroup } from '../../../ui/ChipGroup';
import { DateField } from '../../../ui/forms/DateField';
import { Field, FieldError } from '../../../ui/forms/Field';
import { FormTextField } from '../../../ui/forms/TextField';
import { SectionHeading } from '../../../ui/SectionHeading';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { FormatFields } from './FormatFields';
import type { GameFormValues } from './gameFormSchema';
import { LineupField } from './LineupField';
import { TournamentField } from './TournamentField';

interface GameFieldsProps {
  control: Control<GameFormValues>;
  setup: GameSetup;
  /** Receives the vertical offset of an error that appears, which may be outside the viewport. */
  onErrorLayout: (offset: number) => void;
}

export function GameFields({ control, setup, onErrorLayout }: GameFieldsProps): ReactNode {
  const { t } = useTranslation(['games', 'common']);
  const [playerIds, startingGoalieId] = useWatch({
    control,
    name: ['playerIds', 'startingGoalieId'],
  });
  const goalies = setup.players.filter(
    ({ id, position }) => playerIds.includes(id) && (position === 'G' || id === startingGoalieId),
  );

  function renderError(message: string | undefined): ReactNode {
    return message ? (
      <View onLayout={(event) => onErrorLayout(event.nativeEvent.layout.y)}>
        <FieldError message={message} />
      </View>
    ) : null;
  }

  return (
    <>
      <FormTextField
        control={control}
        name="opponent"
        label={t('form.opponent')}
        invalidMessage={t('common:invalid.name')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="home"
        render={({ field }) => (
          <SegmentedControl
            label={t('form.venue')}
            options={[
              { value: true, label: t('form.home') },
              { value: false, label: t('form.away') },
            ]}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="startsAt"
        render={({ field }) => (
          <DateField label={t('form.date')} hasTime value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="tournamentId"
        render={({ field }) => (
          <TournamentField setup={setup} tournamentId={field.value} onChange={field.onChange} />
        )}
      />
      {goalies.length > 0 && (
        <Controller
          control={control}
          name="startingGoalieId"
          render={({ field }) => (
            <Field label={t('form.startingGoalie')}>
              <ChipGroup
                label={t('form.startingGoalie')}
                options={[
                  ...goalies.map((goalie) => ({
                    value: goalie.id,
                    label: getNumberedName(goalie),
                  })),
                  { value: null, label: t('form.decideLater') },
                ]}
                value={goalies.find(({ id }) => id === field.value)?.id ?? null}
                onChange={field.onChange}
              />
            </Field>
          )}
        />
      )}
      <SectionHeading title={t('form.format')} />
      <Controller
        control={control}
        name="format"
        render={({ field, fieldState }) => (
          <>
            {renderError(fieldState.error?.message)}
            <FormatFields format={field.value} onChange={field.onChange} />
          </>
        )}
      />
      <Controller
        control={control}
        name="playerIds"
        render={({ field, fieldState }) => (
          <>
            {renderError(fieldState.error?.message)}
            <LineupField setup={setup} playerIds={field.value} onChange={field.onChange} />
          </>
        )}
      />
    </>
  );
}
