import { getScoringSide } from '@hockey/core/game/builtInActions';
import { formatClock } from '@hockey/core/game/clockText';
import { listAssistIds } from '@hockey/core/game/eventPlayers';
import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getActionName, getPeriodName, joinLabels } from '@hockey/core/locales/gameLabels';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { describeEventPlayer, joinPlayerNames } from '@hockey/core/statistics/describeEvent';
import { findDuplicatePairs, type DuplicatePair } from '@hockey/core/sync/duplicateEvents';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { keepBothEvents, keepOneEvent } from '../../data/sync/duplicateEvents';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useWrite } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { CheckboxRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet, SheetPage } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE } from '../../ui/theme';
import { useExclusiveTask } from '../../ui/useExclusiveTask';
import { getActionAppearance } from './getActionAppearance';

interface DuplicateEventNoticeProps {
  detail: GameDetail;
  /** For Live entry's title bar, where it appears without moving any button. */
  isChip?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Asks about a goal or penalty that two phones entered. Without one it renders nothing. */
export function DuplicateEventNotice(props: DuplicateEventNoticeProps): ReactNode {
  const [pair] = findDuplicatePairs(props.detail.events);
  return pair && <PairNotice key={pair[0].id + pair[1].id} pair={pair} {...props} />;
}

function PairNotice({
  detail,
  pair,
  isChip,
  style,
}: DuplicateEventNoticeProps & { pair: DuplicatePair }): ReactNode {
  const [{ id: firstId, actionTypeId }] = pair;
  const { t } = useTranslation('sync');
  const runWrite = useWrite();
  const { runTask } = useExclusiveTask();
  const [isOpen, setIsOpen] = useState(false);
  const [chosenId, setChosenId] = useState(firstId);
  const isReadOnly = useIsTeamReadOnly(detail.team.id);
  if (isReadOnly) return null;
  const kind = getScoringSide(actionTypeId) ? 'goal' : 'penalty';
  const message = t(`duplicateEvent.notices.${kind}`);

  /** `pair` is stale once a write has started, so a second answer would restore a deleted event. */
  function saveAnswer(answer: 'keepOne' | 'keepBoth'): Promise<void> {
    return runTask(answer, async () => {
      const isSaved = await runWrite((database) =>
        answer === 'keepOne'
          ? keepOneEvent(database, pair, chosenId)
          : keepBothEvents(database, pair),
      );
      if (isSaved) setIsOpen(false);
    });
  }

  return (
    <View style={style}>
      {isChip ? (
        <Chip
          label={t(`duplicateEvent.titles.${kind}`)}
          icon={CircleAlert}
          tone="gold"
          maxFontSizeMultiplier={GRID_FONT_SCALE}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Notice tone="warningTint" message={message} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetPage
            title={t(`duplicateEvent.titles.${kind}`)}
            subtitle={message}
            leading={<IconBadge {...getActionAppearance(actionTypeId)} size={42} />}
            footer={
              <>
                <Button label={t('duplicateEvent.keepOne')} onPress={() => saveAnswer('keepOne')} />
                <Button
                  label={t('duplicateEvent.keepBoth')}
                  tone="neutral"
                  onPress={() => saveAnswer('keepBoth')}
                />
              </>
            }
          >
            <RowCard>
              {pair.map((event) => (
                <CheckboxRow
                  key={event.id}
                  {...describeEntry(event, detail)}
                  value={event.id === chosenId}
                  onChange={() => setChosenId(event.id)}
                />
              ))}
            </RowCard>
            <Text variant="caption" color="textMuted">
              {t('duplicateEvent.message')}
            </Text>
          </SheetPage>
        </Sheet>
      )}
    </View>
  );
}

function describeEntry(
  event: GameEvent,
  { game, players, actions }: GameDetail,
): { title: string; subtitle: string } {
  const minutes = event.penaltyMinutes;
  return {
    title: joinLabels([
      getActionName(event.actionTypeId, actions, UI_TRANSLATOR),
      describeEventPlayer(event, players, UI_TRANSLATOR),
    ]),
    subtitle: joinLabels([
      `${getPeriodName(game, event.period, UI_TRANSLATOR)} ${formatClock(event.clockSeconds)}`,
      minutes && UI_TRANSLATOR.t('events.minutes', { minutes }),
      joinPlayerNames(listAssistIds(event), players),
    ]),
  };
}
