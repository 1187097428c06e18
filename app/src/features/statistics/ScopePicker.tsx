import type { ScopeDetail, ScopeFilter } from '@hockey/core/statistics/scope';
import type { ReactNode } from 'react';
import { useReportTranslator } from '../../state/SettingsProvider';
import { layout, Row } from '../../ui/layout';
import { ChoiceChip } from './ChoiceChip';

interface ScopePickerProps {
  scope: ScopeDetail;
  onChange: (filter: ScopeFilter) => void;
}

export function ScopePicker({
  scope: { season, tournament, seasons, tournaments },
  onChange,
}: ScopePickerProps): ReactNode {
  const { t } = useReportTranslator();
  const seasonOptions = seasons.map(({ id, name }) => ({ value: id, label: name }));
  const tournamentOptions = tournaments
    .filter(({ seasonId }) => seasonId === season?.id)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Row style={layout.wrap}>
      <ChoiceChip
        label={t('scope.season')}
        options={[...seasonOptions, { value: undefined, label: t('scope.allSeasons') }]}
        value={season?.id}
        onChange={(seasonId) => onChange({ seasonId })}
      />
      {season && (
        <ChoiceChip
          label={t('scope.tournament')}
          options={[{ value: undefined, label: t('scope.allTournaments') }, ...tournamentOptions]}
          value={tournament?.id}
          onChange={(tournamentId) => onChange({ seasonId: season.id, tournamentId })}
        />
      )}
    </Row>
  );
}
