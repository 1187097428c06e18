import {
  getDefaultSeason,
  hasOrderedDates,
  ISO_DATE_FORMAT,
  seasonSchema,
  type Season,
} from '@hockey/core/records/season';
import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { countGames } from '../../data/gameScopes';
import { deleteRecord, saveRecord } from '../../data/records/saveRecord';
import { createSeason, findSeason, listSeasons } from '../../data/seasons';
import { findTeam } from '../../data/teams';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/forms/DateField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { FormTextField } from '../../ui/forms/TextField';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';

const { name, startDate, endDate } = seasonSchema.shape;
const seasonFormSchema = z
  .object({ name, startDate, endDate })
  .refine(hasOrderedDates, { path: ['endDate'] });

interface SeasonFormProps {
  teamId: string;
  season: Season | null;
  defaultValues: z.infer<typeof seasonFormSchema>;
  gameCount: number;
}

export function SeasonEditScreen({ route }: ScreenProps<'SeasonEdit'>): ReactNode {
  const { teamId, seasonId } = route.params;
  const query = useScreenQuery(
    [teamId, seasonId],
    async (database): Promise<SeasonFormProps | null> => {
      if (!(await findTeam(database, teamId))) return null;
      if (seasonId) {
        const season = await findSeason(database, teamId, seasonId);
        const gameCount = await countGames(database, { teamId, seasonId });
        return (
          season && {
            teamId,
            season,
            defaultValues: seasonFormSchema.parse(season),
            gameCount,
          }
        );
      }
      const [latestSeason] = await listSeasons(database, teamId);
      const timestamp = latestSeason?.endDate
        ? dayjs(latestSeason.endDate).add(1, 'year').valueOf()
        : database.getNow();
      return { teamId, season: null, defaultValues: getDefaultSeason(timestamp), gameCount: 0 };
    },
  );
  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  return query.data ? <SeasonForm {...query.data} /> : <QueryFallbackScreen query={query} />;
}

function SeasonForm({ teamId, season, defaultValues, gameCount }: SeasonFormProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(seasonFormSchema),
    defaultValues,
  });
  const guard = useLeaveGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    const isSaved = await runWrite(async (database) => {
      if (season) await saveRecord(database, 'season', { ...season, ...values });
      else await createSeason(database, { teamId, ...values }, t('defaultTournamentName'));
    });
    if (isSaved) guard.leaveScreen();
  });

  const deletion = season && {
    title: t('seasons.deletion.title', { name: season.name }),
    message:
      gameCount === 0
        ? t('seasons.deletion.emptyMessage')
        : t('seasons.deletion.message', { games: t('common:games', { count: gameCount }) }),
    confirmLabel: t('seasons.deletion.confirm'),
    async onConfirm(): Promise<void> {
      const isDeleted = await runWrite((database) => deleteRecord(database, 'season', season));
      if (isDeleted) {
        guard.leaveScreen(() => navigation.popTo('TeamDetail', { teamId, tab: 'seasons' }));
      }
    },
  };

  return (
    <FormScreen
      title={t(season ? 'seasons.edit' : 'seasons.new')}
      guard={guard}
      deletion={deletion}
      footer={<Button label={t('common:save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('seasons.name')}
        invalidMessage={t('common:invalid.name')}
        autoCapitalize="words"
      />
      {(['startDate', 'endDate'] as const).map((fieldName) => (
        <Controller
          key={fieldName}
          control={control}
          name={fieldName}
          rules={{ deps: ['endDate'] }}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`seasons.${fieldName}`)}
              error={fieldState.error && t('seasons.invalidDates')}
              value={field.value === null ? null : dayjs(field.value).valueOf()}
              onChange={(timestamp) => field.onChange(dayjs(timestamp).format(ISO_DATE_FORMAT))}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      ))}
    </FormScreen>
  );
}
