import { findPlayer } from '@hockey/core/game/gameDetail';
import { getFullName, type Player } from '@hockey/core/records/player';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countRecordedGames, deletePlayer, listPlayers, savePlayer } from '../../data/players';
import { findTeam } from '../../data/teams';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useShowToast } from '../../ui/overlayStore';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';
import { PlayerFields } from './PlayerFields';
import { usePlayerForm } from './usePlayerForm';

interface PlayerFormProps {
  teamId: string;
  player: Player | null;
  roster: Player[];
  recordedGameCount: number;
}

export function PlayerEditScreen({ route }: ScreenProps<'PlayerEdit'>): ReactNode {
  const { teamId, playerId = null } = route.params;
  const query = useScreenQuery(
    [teamId, playerId],
    async (database): Promise<PlayerFormProps | null> => {
      const roster = await listPlayers(database, teamId);
      const player = findPlayer(roster, playerId);
      if ((playerId && !player) || !(await findTeam(database, teamId))) return null;
      return {
        teamId,
        player,
        roster,
        recordedGameCount: player ? await countRecordedGames(database, player) : 0,
      };
    },
  );
  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  return query.data ? <PlayerForm {...query.data} /> : <QueryFallbackScreen query={query} />;
}

function PlayerForm({ teamId, player, roster, recordedGameCount }: PlayerFormProps): ReactNode {
  const { t } = useTranslation(['players', 'common']);
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const { form, submitForm } = usePlayerForm(player, roster);
  const guard = useLeaveGuard(form.formState.isDirty);

  function submitPlayer(onSaved: (name: string) => void): Promise<void> {
    return submitForm(async (values) => {
      const isSaved = await runWrite((database) =>
        savePlayer(database, { ...values, teamId, id: player?.id ?? database.generateId() }),
      );
      if (isSaved) onSaved(getFullName(values));
    });
  }

  function startNextPlayer(savedName: string): void {
    showToast('success', t('form.added', { name: savedName }));
    form.reset(undefined, { keepFieldsRef: true });
    form.setFocus('firstName');
  }

  const deletion =
    player && recordedGameCount === 0
      ? {
          title: t('deletion.title', { name: getFullName(player) }),
          message: t('deletion.message'),
          confirmLabel: t('deletion.confirm'),
          async onConfirm(): Promise<void> {
            const isDeleted = await runWrite((database) => deletePlayer(database, player));
            if (isDeleted) guard.leaveScreen(() => navigation.popTo('TeamDetail', { teamId }));
          },
        }
      : null;

  return (
    <FormScreen
      title={t(player ? 'editPlayer' : 'newPlayer')}
      guard={guard}
      deletion={deletion}
      footer={
        <>
          {!player && (
            <Button
              label={t('form.saveAndAdd')}
              tone="primaryTint"
              onPress={() => submitPlayer(startNextPlayer)}
            />
          )}
          <Button
            label={t('common:save')}
            onPress={() => submitPlayer(() => guard.leaveScreen())}
          />
        </>
      }
    >
      <PlayerFields form={form} shouldAutoFocus={!player} />
      <RowCard>
        <Controller
          control={form.control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              title={t('form.active')}
              subtitle={t('form.activeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowCard>
      {recordedGameCount > 0 && (
        <Notice message={t('recordedGames', { count: recordedGameCount })} />
      )}
    </FormScreen>
  );
}
