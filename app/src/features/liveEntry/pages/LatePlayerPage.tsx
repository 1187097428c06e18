import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getGameKey } from '@hockey/core/records/game';
import { getFullName, type Player } from '@hockey/core/records/player';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { addToLineup } from '../../../data/lineups';
import { savePlayer } from '../../../data/players';
import { useWrite } from '../../../state/useWrite';
import { Button } from '../../../ui/Button';
import { useShowToast } from '../../../ui/overlayStore';
import { SheetPage } from '../../../ui/Sheet';
import { PlayerGrid } from '../../events/PlayerGrid';
import { PlayerFields } from '../../players/PlayerFields';
import { usePlayerForm } from '../../players/usePlayerForm';
import { useSetStep } from '../entryStore';

export function LatePlayerPage({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation(['liveEntry', 'players']);
  const runWrite = useWrite();
  const setStep = useSetStep();
  const showToast = useShowToast();
  const undressedPlayers = detail.players.filter(
    ({ id, active, deleted }) =>
      active && !deleted && !detail.lineup.some((entry) => entry.playerId === id),
  );
  if (undressedPlayers.length === 0) return <NewPlayerPage detail={detail} />;

  async function dressPlayer(player: Player): Promise<void> {
    const isSaved = await runWrite((database) =>
      addToLineup(database, getGameKey(detail.game), player.id),
    );
    if (!isSaved) return;
    setStep(null);
    showToast('success', t('latePlayer.added', { name: getFullName(player) }));
  }

  return (
    <SheetPage
      title={t('latePlayer.title')}
      subtitle={t('latePlayer.subtitle')}
      footer={
        <Button
          label={t('players:newPlayer')}
          icon={Plus}
          tone="primaryTint"
          onPress={() => setStep({ name: 'newPlayer' })}
        />
      }
    >
      <PlayerGrid players={undressedPlayers} onPress={dressPlayer} />
    </SheetPage>
  );
}

export function NewPlayerPage({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation('liveEntry');
  const runWrite = useWrite();
  const setStep = useSetStep();
  const showToast = useShowToast();
  const { form, submitForm } = usePlayerForm(null, detail.players);

  function addPlayer(): Promise<void> {
    return submitForm(async (values) => {
      const isSaved = await runWrite(async (database) => {
        const id = database.generateId();
        await savePlayer(database, { ...values, teamId: detail.team.id, id });
        await addToLineup(database, getGameKey(detail.game), id);
      });
      if (!isSaved) return;
      setStep(null);
      showToast('success', t('latePlayer.added', { name: getFullName(values) }));
    });
  }

  return (
    <SheetPage
      title={t('latePlayer.title')}
      subtitle={t('latePlayer.subtitle')}
      footer={<Button label={t('latePlayer.dress')} onPress={addPlayer} />}
    >
      <PlayerFields form={form} shouldAutoFocus={false} />
    </SheetPage>
  );
}
