import type { Season } from '@hockey/core/records/season';
import { tournamentSchema, type Tournament } from '@hockey/core/records/tournament';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countGames } from '../../data/gameScopes';
import { deleteRecord, saveRecord } from '../../data/records/saveRecord';
import { findSeason } from '../../data/seasons';
import { findTournament } from '../../data/tournaments';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/forms/FormScreen';
import { FormTextField, NEXT_FIELD_PROPS } from '../../ui/forms/TextField';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';

const tournamentFormSchema = tournamentSchema.pick({ name: true, type: true });

interface TournamentFormProps {
  season: Season;
  tournament: Tournament | null;
  gameCount: number;
}

export function TournamentEditScreen({ route }: ScreenProps<'TournamentEdit'>): ReactNode {
  const { teamId, seasonId, tournamentId } = route.params;
  const query = useScreenQuery(
    [route.params],
    async (database): Promise<TournamentFormProps | null> => {
      const season = await findSeason(database, teamId, seasonId);
      if (!season) return null;
      if (!tournamentId) return { season, tournament: null, gameCount: 0 };
      const tournament = await findTournament(database, teamId, tournamentId);
      const gameCount = await countGames(database, { teamId, tournamentId });
      return tournament && { season, tournament, gameCount };
    },
  );
  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  return query.data ? <TournamentForm {...query.data} /> : <QueryFallbackScreen query={query} />;
}

function TournamentForm({ season, tournament, gameCount }: TournamentFormProps): ReactNode {
  const { teamId, id: seasonId } = season;
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(tournamentFormSchema),
    defaultValues: { name: tournament?.name ?? '', type: tournament?.type ?? '' },
  });
  const guard = useLeaveGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    const isSaved = await runWrite((database) =>
      saveRecord(database, 'tournament', {
        ...values,
        teamId,
        seasonId,
        id: tournament?.id ?? database.generateId(),
      }),
    );
    if (isSaved) guard.leaveScreen();
  });

  const deletion = tournament && {
    title: t('tournaments.deletion.title', { name: tournament.name }),
    message:
      gameCount === 0
        ? t('tournaments.deletion.emptyMessage')
        : t('tournaments.deletion.message', { games: t('common:games', { count: gameCount }) }),
    confirmLabel: t('tournaments.deletion.confirm'),
    async onConfirm(): Promise<void> {
      const isDeleted = await runWrite((database) =>
        deleteRecord(database, 'tournament', tournament),
      );
      if (isDeleted) guard.leaveScreen(() => navigation.popTo('Tournaments', { teamId, seasonId }));
    },
  };

  return (
    <FormScreen
      title={t(tournament ? 'tournaments.edit' : 'tournaments.new')}
      subtitle={season.name}
      guard={guard}
      deletion={deletion}
      footer={<Button label={t('common:save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tournaments.name')}
        invalidMessage={t('common:invalid.name')}
        autoFocus={!tournament}
        autoCapitalize="words"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('type')}
      />
      <FormTextField
        control={control}
        name="type"
        label={t('tournaments.type')}
        hint={t('tournaments.typeHint')}
        invalidMessage={t('common:invalid.text')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
