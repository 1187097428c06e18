import type { GameDetail } from '@hockey/core/game/gameDetail';
import type { Score } from '@hockey/core/game/score';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import { getGameKey } from '@hockey/core/records/game';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSyncState } from '../../state/SyncProvider';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { DuplicateEventNotice } from '../events/DuplicateEventNotice';
import { useSetStep } from './entryStore';
import { LiveScoreboard } from './LiveScoreboard';
import { ScoreboardChips } from './ScoreboardChips';

export function LiveHeader({
  detail,
  score,
  isReadOnly,
}: {
  detail: GameDetail;
  score: Score;
  isReadOnly: boolean;
}): ReactNode {
  const { team, game, tournament } = detail;
  const { t } = useTranslation(['liveEntry', 'sync']);
  const hasSyncFailed = useSyncState(({ outcome }) => outcome !== null && outcome !== 'synced');
  useChangeAnnouncement(
    t('scoreAnnouncement', { team: team.name, opponent: game.opponent, ...score }),
  );

  return (
    <Header
      isScoreboard
      subtitle={joinLabels([
        hasSyncFailed ? t('sync:status.failed') : null,
        tournament.name,
        UI_TRANSLATOR.t(game.home ? 'game.home' : 'game.away'),
      ])}
      trailing={
        <>
          <DuplicateEventNotice detail={detail} isChip />
          <HeaderButtons game={game} isReadOnly={isReadOnly} />
        </>
      }
    >
      <LiveScoreboard isReadOnly={isReadOnly} />
      <ScoreboardChips detail={detail} isReadOnly={isReadOnly} />
    </Header>
  );
}

const HeaderButtons = memo(function HeaderButtons({
  game,
  isReadOnly,
}: Pick<GameDetail, 'game'> & { isReadOnly: boolean }): ReactNode {
  const { t } = useTranslation(['liveEntry', 'common']);
  const navigation = useAppNavigation();
  const setStep = useSetStep();
  return (
    <>
      <IconButton
        label={t('statistics')}
        icon={ChartColumn}
        color="onScoreboard"
        onPress={() => navigation.navigate('GameStatistics', getGameKey(game))}
      />
      {!isReadOnly && (
        <IconButton
          label={t('common:more')}
          icon={Ellipsis}
          color="onScoreboard"
          onPress={() => setStep({ name: 'menu' })}
        />
      )}
    </>
  );
});

/** Has the screen reader speak `message` each time it changes. */
function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (previousMessageRef.current !== message) AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
