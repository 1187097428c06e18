import type { GameDetail } from '@hockey/core/game/gameDetail';
import { joinLabels } from '@hockey/core/locales/gameLabels';
import type { GameEvent } from '@hockey/core/records/gameEvent';
import { describeEventPlayer } from '@hockey/core/statistics/describeEvent';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { IconBadge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { layout, Row } from '../../../ui/layout';
import { useOverlayStore } from '../../../ui/overlayStore';
import { SheetPage, useCloseSheet } from '../../../ui/Sheet';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { LocationPicker } from '../../events/LocationPicker';
import { PenaltyMinutesPicker } from '../../events/PenaltyMinutesPicker';
import { useUndoEntry } from '../useUndoEntry';
import { useUpdateEvent } from '../useUpdateEvent';

export interface RecordedEventProps {
  detail: GameDetail;
  event: GameEvent;
}

interface RecordedPageProps extends RecordedEventProps {
  title: string;
  /** Follows the player's name in the subtitle. */
  note: string;
  buttons: ReactNode;
  children: ReactNode;
}

/** The frame of every optional step after tap 2. */
export function RecordedPage({
  detail,
  event,
  title,
  note,
  buttons,
  children,
}: RecordedPageProps): ReactNode {
  const { t } = useTranslation('liveEntry');
  const hasLargeText = useHasLargeText();
  const undoEntry = useUndoEntry(detail.game);
  const blockTouches = useOverlayStore((state) => state.blockTouches);
  // This page replaces the target of tap 2.
  useLayoutEffect(() => blockTouches(), [blockTouches]);
  return (
    <SheetPage
      title={title}
      subtitle={joinLabels([describeEventPlayer(event, detail.players, UI_TRANSLATOR), note])}
      leading={<IconBadge icon={Check} tone="positiveTint" size={42} />}
      footer={
        <Row style={hasLargeText && layout.wrap}>
          <Button label={t('undo')} icon={Undo2} tone="neutral" onPress={undoEntry} />
          {buttons}
        </Row>
      }
    >
      {children}
    </SheetPage>
  );
}

export function ShotPage({ detail, event }: RecordedEventProps): ReactNode {
  const { t } = useTranslation('liveEntry');
  const closeSheet = useCloseSheet();
  const updateAndClose = useUpdateAndClose(event);
  return (
    <RecordedPage
      detail={detail}
      event={event}
      title={t(event.actionTypeId === 'save' ? 'recorded.save' : 'recorded.shot')}
      note={t('recorded.tapLocation')}
      buttons={<Button label={t('skip')} tone="neutral" onPress={closeSheet} style={layout.fill} />}
    >
      <LocationPicker event={event} onChange={updateAndClose} />
    </RecordedPage>
  );
}

export function PenaltyPage({ detail, event }: RecordedEventProps): ReactNode {
  const { t } = useTranslation(['liveEntry', 'common']);
  const closeSheet = useCloseSheet();
  const updateAndClose = useUpdateAndClose(event);
  return (
    <RecordedPage
      detail={detail}
      event={event}
      title={t('recorded.penalty')}
      note={t('common:minutes', { minutes: event.penaltyMinutes })}
      buttons={<Button label={t('common:done')} onPress={closeSheet} style={layout.fill} />}
    >
      <PenaltyMinutesPicker
        value={event.penaltyMinutes}
        onChange={(penaltyMinutes) => updateAndClose({ penaltyMinutes })}
      />
    </RecordedPage>
  );
}

function useUpdateAndClose(event: GameEvent): (changes: Partial<GameEvent>) => Promise<void> {
  const updateEvent = useUpdateEvent(event);
  const closeSheet = useCloseSheet();
  const blockTouches = useOverlayStore((state) => state.blockTouches);
  return async (changes) => {
    blockTouches();
    if (await updateEvent(() => changes)) closeSheet();
  };
}
