import type { Player } from '@hockey/core/records/player';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../ui/SectionHeading';
import { PlayerGrid } from './PlayerGrid';

interface GoalieChoicesProps {
  players: Player[];
  goalieInNetId: string | null;
  /** Skaters are also offered when no goalie is dressed. */
  shouldIncludeSkaters: boolean;
  onPress: (player: Player) => void;
}

/** The goalie in net comes first. */
export function GoalieChoices({
  players,
  goalieInNetId,
  shouldIncludeSkaters,
  onPress,
}: GoalieChoicesProps): ReactNode {
  const { t } = useTranslation('liveEntry');
  const goalies = [
    ...players.filter(({ id }) => id === goalieInNetId),
    ...players.filter(({ id, position }) => id !== goalieInNetId && position === 'G'),
  ];
  const skaters = players.filter((player) => !goalies.includes(player));
  if (goalies.length === 0) return <PlayerGrid players={skaters} onPress={onPress} />;
  return (
    <>
      <PlayerGrid
        isWide
        players={goalies}
        getMarker={(id) => (id === goalieInNetId ? t('goalie.inNet') : undefined)}
        onPress={onPress}
      />
      {shouldIncludeSkaters && skaters.length > 0 && (
        <>
          <SectionHeading title={t('goalie.skaters')} />
          <PlayerGrid players={skaters} onPress={onPress} />
        </>
      )}
    </>
  );
}
