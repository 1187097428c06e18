import { getFullName, type Player } from '@hockey/core/records/player';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { savePlayer } from '../../data/players';
import type { ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { Notice } from '../../ui/Notice';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';
import { findNumberHolder } from '../players/findNumberHolder';
import { numbersFormSchema, PlayerNumberRow, type NumbersFormValues } from './PlayerNumberRow';
import { useTeamPlayers } from './useTeamPlayers';

/** The optional step after an import. The players are already stored. */
export function PlayerNumbersScreen({ route }: ScreenProps<'PlayerNumbers'>): ReactNode {
  const { teamId, playerIds } = route.params;
  const query = useTeamPlayers(teamId);
  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  return query.data ? (
    <NumbersForm roster={query.data} playerIds={playerIds} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}

function NumbersForm({ roster, playerIds }: { roster: Player[]; playerIds: string[] }): ReactNode {
  const { t } = useTranslation(['rosterImport', 'players', 'common']);
  const runWrite = useWrite();
  const importedPlayers = playerIds.flatMap(
    (id) => roster.find((player) => player.id === id) ?? [],
  );
  const form = useForm({
    resolver: zodResolver(numbersFormSchema),
    defaultValues: Object.fromEntries(
      importedPlayers.map(({ id, number, position }) => [
        id,
        { number: String(number ?? ''), position },
      ]),
    ),
  });
  const { isDirty } = form.formState;
  const guard = useLeaveGuard(isDirty);

  async function saveNumbers(values: NumbersFormValues): Promise<void> {
    const editedPlayers = importedPlayers.map((player) => ({ ...player, ...values[player.id] }));
    const checkedPlayers = roster.filter((player) => !playerIds.includes(player.id));
    for (const player of editedPlayers) {
      const holder = findNumberHolder(checkedPlayers, player);
      if (holder) {
        const message = t('players:form.numberTaken', {
          name: getFullName(holder),
          number: holder.number,
        });
        return form.setError(
          `${player.id}.number`,
          { type: 'conflict', message },
          { shouldFocus: true },
        );
      }
      checkedPlayers.push(player);
    }
    const isSaved = await runWrite(async (database) => {
      for (const player of editedPlayers) await savePlayer(database, player);
    });
    if (isSaved) guard.leaveScreen();
  }

  return (
    <FormScreen
      title={t('numbers.title')}
      subtitle={t('imported', { count: importedPlayers.length })}
      guard={guard}
      footer={
        isDirty ? (
          <Button label={t('common:save')} onPress={() => form.handleSubmit(saveNumbers)()} />
        ) : (
          <Button label={t('numbers.skip')} tone="neutral" onPress={() => guard.leaveScreen()} />
        )
      }
    >
      <Notice message={t('numbers.hint')} />
      <RowCard>
        {importedPlayers.map((player, index) => {
          const nextPlayer = importedPlayers[index + 1];
          return (
            <PlayerNumberRow
              key={player.id}
              player={player}
              control={form.control}
              onNext={nextPlayer && (() => form.setFocus(`${nextPlayer.id}.number`))}
            />
          );
        })}
      </RowCard>
    </FormScreen>
  );
}
