import type { GameDetail } from '@hockey/core/game/gameDetail';
import { computeScore, formatScore, type Score } from '@hockey/core/game/score';
import { getGameKey } from '@hockey/core/records/game';
import type { Report } from '@hockey/core/reports/report';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reopenGame, saveFinalScore } from '../../data/games';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { RowCard } from '../../ui/Card';
import { ConfirmationPage } from '../../ui/ConfirmationPage';
import { ListRow } from '../../ui/ListRow';
import { Sheet, SheetPage } from '../../ui/Sheet';
import { FinalScorePage } from '../games/FinalScorePage';
import { getOpponentLabel } from '../games/getOpponentLabel';
import { ShareReportPage } from '../reports/ShareReportPage';

export type GameSheetPage = 'menu' | 'share' | 'reopen' | 'finalScore';

interface GameSheetProps {
  detail: GameDetail;
  /** Builds the report of the open tab. Null for a game with only a final score. */
  buildReport: (() => Report) | null;
  isReadOnly: boolean;
  page: GameSheetPage;
  /** Null closes the sheet. */
  onPageChange: (page: GameSheetPage | null) => void;
}

/** The menu of the game statistics screen, and the pages that it leads to. */
export function GameSheet({
  detail,
  buildReport,
  isReadOnly,
  page,
  onPageChange,
}: GameSheetProps): ReactNode {
  const gameKey = getGameKey(detail.game);
  const { t } = useTranslation(['games', 'reports']);
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const currentScore = computeScore(detail);

  function openDetails(): void {
    onPageChange(null);
    navigation.navigate('GameEdit', gameKey);
  }

  async function confirmReopening(): Promise<void> {
    if (!(await runWrite((database) => reopenGame(database, gameKey)))) return;
    onPageChange(null);
    navigation.popTo('LiveEntry', gameKey);
  }

  async function saveScore(score: Score): Promise<void> {
    if (await runWrite((database) => saveFinalScore(database, gameKey, score))) onPageChange(null);
  }

  return (
    <Sheet onClose={() => onPageChange(null)}>
      {page === 'menu' && (
        <SheetPage title={t('menu.title')} subtitle={getOpponentLabel(detail.game)}>
          <RowCard>
            {buildReport && (
              <ListRow
                title={t('reports:share.title')}
                subtitle={t('reports:share.hint')}
                leading={<IconBadge icon={Share} />}
                onPress={() => onPageChange('share')}
              />
            )}
            {!isReadOnly && (
              <ListRow
                title={t('menu.details')}
                subtitle={t('menu.detailsHint')}
                leading={<IconBadge icon={ClipboardList} />}
                onPress={openDetails}
              />
            )}
            {detail.events.length === 0 && !isReadOnly && (
              <ListRow
                title={t('finalScore.title')}
                subtitle={t('finalScore.subtitle')}
                leading={<IconBadge icon={Flag} />}
                onPress={() => onPageChange('finalScore')}
              />
            )}
            {detail.result && !isReadOnly && (
              <ListRow
                title={t('menu.reopen')}
                subtitle={t('menu.reopenHint')}
                leading={<IconBadge icon={RotateCcw} />}
                onPress={() => onPageChange('reopen')}
              />
            )}
          </RowCard>
        </SheetPage>
      )}
      {page === 'share' && buildReport && <ShareReportPage buildReport={buildReport} />}
      {page === 'reopen' && (
        <ConfirmationPage
          icon={RotateCcw}
          title={t('editFinished.title')}
          message={
            currentScore.ending === 'score_only'
              ? t('scoreOnly.reopenMessage', { score: formatScore(currentScore) })
              : t('editFinished.reopenMessage')
          }
          confirmLabel={t('menu.reopen')}
          onConfirm={confirmReopening}
        />
      )}
      {page === 'finalScore' && (
        <FinalScorePage
          teamName={detail.team.name}
          opponent={detail.game.opponent}
          score={currentScore}
          onSave={saveScore}
        />
      )}
    </Sheet>
  );
}
