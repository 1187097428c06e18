import type { Score } from '@hockey/core/game/score';
import { finalScoreSchema } from '@hockey/core/records/gameResult';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/forms/TextField';
import { SheetPage } from '../../ui/Sheet';

const scoreTextSchema = z.string().trim().regex(/^\d+$/).transform(Number).pipe(finalScoreSchema);
const finalScoreFormSchema = z.object({ scoreFor: scoreTextSchema, scoreAgainst: scoreTextSchema });

interface FinalScorePageProps {
  teamName: string;
  opponent: string;
  score?: Score;
  onSave: (score: Score) => Promise<void>;
}

export function FinalScorePage({
  teamName,
  opponent,
  score,
  onSave,
}: FinalScorePageProps): ReactNode {
  const { t } = useTranslation('games');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(finalScoreFormSchema),
    defaultValues: {
      scoreFor: String(score?.scoreFor ?? ''),
      scoreAgainst: String(score?.scoreAgainst ?? ''),
    },
  });
  const fieldProps = {
    control,
    inputMode: 'numeric',
    invalidMessage: t('finalScore.invalid'),
  } as const;
  return (
    <SheetPage
      title={t('finalScore.title')}
      subtitle={t('finalScore.subtitle')}
      footer={<Button label={t('finalScore.save')} onPress={handleSubmit(onSave)} />}
    >
      <FormTextField {...fieldProps} name="scoreFor" label={teamName} />
      <FormTextField {...fieldProps} name="scoreAgainst" label={opponent} />
    </SheetPage>
  );
}
