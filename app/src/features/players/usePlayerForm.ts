import {
  getFullName,
  hasName,
  jerseyNumberSchema,
  playerSchema,
  type Player,
} from '@hockey/core/records/player';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { findNumberHolder } from './findNumberHolder';

const { firstName, lastName, position, active } = playerSchema.shape;

export const numberFieldSchema = z
  .string()
  .trim()
  .regex(/^\d*$/)
  .transform((text) => (text === '' ? null : Number(text)))
  .pipe(jerseyNumberSchema);

const playerFormSchema = z
  .object({
    firstName,
    lastName,
    position,
    active,
    number: numberFieldSchema,
  })
  .refine(hasName, { path: ['lastName'] });

type PlayerValues = z.output<typeof playerFormSchema>;
export type PlayerForm = UseFormReturn<z.input<typeof playerFormSchema>, unknown, PlayerValues>;

interface PlayerFormState {
  form: PlayerForm;
  /** Calls `save` when the values are valid, and otherwise shows each error beside its field. */
  submitForm: (save: (values: PlayerValues) => Promise<void>) => Promise<void>;
}

export function usePlayerForm(player: Player | null, roster: Player[]): PlayerFormState {
  const { t } = useTranslation('players');
  const form = useForm({
    resolver: zodResolver(playerFormSchema),
    defaultValues: {
      firstName: player?.firstName ?? '',
      lastName: player?.lastName ?? '',
      number: String(player?.number ?? ''),
      position: player?.position ?? 'F',
      active: player?.active ?? true,
    },
  });

  return {
    form,
    submitForm: (save) =>
      form.handleSubmit(async (values) => {
        const holder = findNumberHolder(roster, { ...values, id: player?.id });
        if (!holder) return save(values);
        const message = t('form.numberTaken', { name: getFullName(holder), number: holder.number });
        form.setError('number', { type: 'conflict', message }, { shouldFocus: true });
      })(),
  };
}
