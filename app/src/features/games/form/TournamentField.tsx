import { joinLabels } from '@hockey/core/locales/gameLabels';
import type { Season } from '@hockey/core/records/season';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameSetup } from '../../../data/gameSetup';
import { useAppNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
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
  const { t } = useTranslation(['games', 'schedule']);
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedTournament = tournaments.find(({ id }) => id === tournamentId);
  const selectedSeason = seasons.find(({ id }) => id === selectedTournament?.seasonId);

  // A tournament that is created from this field is selected when the form is shown again.
  const idsBeforeAddingRef = useRef<string[]>(null);
  useEffect(() => {
    const previousIds = idsBeforeAddingRef.current;
    const addedTournament = previousIds && tournaments.find(({ id }) => !previousIds.includes(id));
    if (!addedTournament) return;
    idsBeforeAddingRef.current = null;
    onChange(addedTournament.id);
  }, [tournaments, onChange]);

  function addTournament({ teamId, id: seasonId }: Season): void {
    idsBeforeAddingRef.current = tournaments.map(({ id }) => id);
    setIsOpen(false);
    navigation.navigate('TournamentEdit', { teamId, seasonId });
  }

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
          <SheetPage
            title={t('form.tournament')}
            footer={
              selectedSeason && (
                <Button
                  label={t('schedule:tournaments.add')}
                  icon={Plus}
                  tone="primaryTint"
                  onPress={() => addTournament(selectedSeason)}
                />
              )
            }
          >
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
