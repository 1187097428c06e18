import { teamSchema, type Team } from '@hockey/core/records/team';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { TeamLink } from '../../data/database/schema';
import { countGames } from '../../data/gameScopes';
import { listPlayers } from '../../data/players';
import { saveRecord } from '../../data/records/saveRecord';
import { findTeamLink, isReadOnlyLink } from '../../data/sync/teamLinks';
import { createTeam, deleteTeam, findTeam } from '../../data/teams';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/forms/FormScreen';
import { FormTextField, NEXT_FIELD_PROPS } from '../../ui/forms/TextField';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { Notice } from '../../ui/Notice';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';

const teamFormSchema = z.object({
  name: teamSchema.shape.name,
  category: teamSchema.shape.category,
});

interface TeamFormProps {
  team: Team | null;
  link: TeamLink | null;
  playerCount: number;
  gameCount: number;
}

export function TeamEditScreen({ route }: ScreenProps<'TeamEdit'>): ReactNode {
  const { teamId } = route.params;
  const query = useScreenQuery([teamId], async (database): Promise<TeamFormProps | null> => {
    if (!teamId) return { team: null, link: null, playerCount: 0, gameCount: 0 };
    const team = await findTeam(database, teamId);
    const players = await listPlayers(database, teamId);
    const gameCount = await countGames(database, { teamId });
    const link = await findTeamLink(database, teamId);
    return team && { team, link, playerCount: players.length, gameCount };
  });
  if (!query.data) return <QueryFallbackScreen query={query} />;
  if (teamId && isReadOnlyLink(query.data.link)) return <ReadOnlyTeamScreen teamId={teamId} />;
  return <TeamForm {...query.data} />;
}

function TeamForm({ team, link, playerCount, gameCount }: TeamFormProps): ReactNode {
  const { t } = useTranslation(['teams', 'common', 'schedule']);
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(teamFormSchema),
    defaultValues: { name: team?.name ?? '', category: team?.category ?? '' },
  });
  const guard = useLeaveGuard(formState.isDirty);

  const submitForm = handleSubmit(async (values) => {
    let newTeamId: string | undefined;
    const isSaved = await runWrite(async (database) => {
      if (team) return saveRecord(database, 'team', { ...team, ...values });
      const tournamentName = t('schedule:defaultTournamentName');
      newTeamId = (await createTeam(database, { ...values, tournamentName })).teamId;
    });
    if (!isSaved) return;
    guard.leaveScreen(() =>
      newTeamId ? navigation.replace('TeamDetail', { teamId: newTeamId }) : navigation.goBack(),
    );
  });

  const deletion = team && {
    title: t('deletion.title', { name: team.name }),
    message: t(link?.state === 'active' ? 'deletion.sharedMessage' : 'deletion.message', {
      players: t('common:players', { count: playerCount }),
      games: t('common:games', { count: gameCount }),
    }),
    confirmLabel: t('deletion.confirm'),
    async onConfirm(): Promise<void> {
      const isDeleted = await runWrite((database) => deleteTeam(database, team.id));
      if (isDeleted) guard.leaveScreen(() => navigation.popToTop());
    },
  };

  return (
    <FormScreen
      title={t(team ? 'editTeam' : 'newTeam')}
      guard={guard}
      deletion={link?.role === 'member' ? null : deletion}
      footer={<Button label={t('common:save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        invalidMessage={t('common:invalid.name')}
        autoFocus={!team}
        autoCapitalize="words"
        {...NEXT_FIELD_PROPS}
        onSubmitEditing={() => setFocus('category')}
      />
      <FormTextField
        control={control}
        name="category"
        label={t('form.category')}
        hint={t('form.categoryHint')}
        invalidMessage={t('common:invalid.text')}
        autoCapitalize="words"
      />
      {!team && <Notice message={t('form.newTeamNote')} />}
    </FormScreen>
  );
}
