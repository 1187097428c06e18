import { joinLabels } from '@hockey/core/locales/gameLabels';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameSetup } from '../../../data/gameSetup';
import { ChipGroup } from '../../../ui/ChipGroup';
import { Field } from '../../../ui/forms/Field';
import { InputButton } from '../../../ui/forms/InputButton';
import { Sheet, SheetPage } from '../../../ui/Sheet';

interface TournamentFieldProps {
  setup: GameSetup;
  tournamentId: string;
  onChange: (tournamentId: string) => void;
}

export function TournamentField({
  setup: { seasons, tournaments },
  tournamentId,
  onChange,
}: TournamentFieldProps): ReactNode {
  const { t } = useTranslation('games');
  const [isOpen, setIsOpen] = useState(false);
  const selectedTournament = tournaments.find(({ id }) => id === tournamentId);
  const selectedSeason = seasons.find(({ id }) => id === selectedTournament?.seasonId);

  function selectTournament(id: string): void {
    onChange(id);
    setIsOpen(false);
  }

  return (
    <Field label={t('form.tournament')}>
      <InputButton
        label={t('form.tournament')}
        text={joinLabels([selectedTournament?.name, selectedSeason?.name])}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <SheetPage title={t('form.tournament')}>
            {seasons.map((season) => {
              const options = tournaments
                .filter(({ seasonId }) => seasonId === season.id)
                .map(({ id, name }) => ({ value: id, label: name }));
              return (
                options.length > 0 && (
                  <Field key={season.id} label={season.name}>
                    <ChipGroup
                      label={season.name}
                      options={options}
                      value={tournamentId}
                      onChange={selectTournament}
                    />
                  </Field>
                )
              );
            })}
          </SheetPage>
        </Sheet>
      )}
    </Field>
  );
}
