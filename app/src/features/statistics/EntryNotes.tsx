import { isEventGap, type EntryNote } from '@hockey/core/statistics/entryNotes';
import { getScopeFilter, type ScopeDetail } from '@hockey/core/statistics/scope';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Notice } from '../../ui/Notice';

interface EntryNotesProps {
  notes: EntryNote[];
  scope: ScopeDetail;
  /** Set when `notes` cover only this player's games. */
  playerId?: string;
}

/** Each note opens the events or games that it counts. */
export function EntryNotes({ notes, scope, playerId }: EntryNotesProps): ReactNode {
  const navigation = useAppNavigation();
  const params = { teamId: scope.team.id, filter: getScopeFilter(scope), playerId };
  return notes.map(({ gap, text }) => (
    <Notice
      key={gap}
      message={text}
      tone={isEventGap(gap) ? 'warningTint' : 'neutral'}
      onPress={() => navigation.navigate('EntryGaps', { ...params, gap })}
    />
  ));
}
