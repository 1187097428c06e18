import type { Player } from '@hockey/core/records/player';
import { parseRoster } from '@hockey/core/roster/parseRoster';
import {
  MAX_ROSTER_BYTES,
  type RosterPlayer,
  type RosterRefusal,
} from '@hockey/core/roster/roster';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';
import { RosterPreview } from './RosterPreview';
import { RosterSourceForm } from './RosterSourceForm';
import { useImportPlayers } from './useImportPlayers';
import { useTeamPlayers } from './useTeamPlayers';

export function TextImportScreen({ route }: ScreenProps<'TextImport'>): ReactNode {
  const { teamId } = route.params;
  const query = useTeamPlayers(teamId);
  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  return query.data ? (
    <TextImport teamId={teamId} teamPlayers={query.data} />
  ) : (
    <QueryFallbackScreen query={query} />
  );
}

function TextImport({ teamId, teamPlayers }: { teamId: string; teamPlayers: Player[] }): ReactNode {
  const { t } = useTranslation('rosterImport');
  const { pickFile, reportError } = useServices();
  const reportLanguage = useReportTranslator().language;
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<{ name: string; text: string } | null>(null);
  const [fileRefusal, setFileRefusal] = useState<RosterRefusal | 'unreadable' | null>(null);
  const [hasDefaultPosition, setHasDefaultPosition] = useState(false);
  const [isLastNameFirst, setIsLastNameFirst] = useState(false);
  const guard = useLeaveGuard(pastedText.trim() !== '');
  const importPlayers = useImportPlayers(teamId, guard);

  const result = useMemo(() => {
    const defaultPosition = hasDefaultPosition ? 'F' : undefined;
    return (
      source &&
      parseRoster(source.text, { reportLanguage, teamPlayers, defaultPosition, isLastNameFirst })
    );
  }, [source, reportLanguage, teamPlayers, hasDefaultPosition, isLastNameFirst]);

  function clearSource(): void {
    setSource(null);
    setFileRefusal(null);
    setHasDefaultPosition(false);
    setIsLastNameFirst(false);
  }

  async function chooseFile(): Promise<void> {
    clearSource();
    try {
      const file = await pickFile();
      if (!file) return;
      if (file.byteCount > MAX_ROSTER_BYTES) setFileRefusal('tooLarge');
      else setSource({ name: file.name, text: await file.readTextLossy() });
    } catch (error) {
      reportError(error);
      setFileRefusal('unreadable');
    }
  }

  function confirmImport(players: RosterPlayer[]): Promise<void> {
    return importPlayers(players, hasDefaultPosition ? 'numbers' : 'roster');
  }

  if (source && result && !('refusal' in result)) {
    return (
      <RosterPreview
        sourceName={source.name}
        roster={result}
        guard={guard}
        hasDefaultPosition={hasDefaultPosition}
        onDefaultPositionChange={setHasDefaultPosition}
        isLastNameFirst={isLastNameFirst}
        onLastNameFirstChange={setIsLastNameFirst}
        onChangeSource={clearSource}
        onConfirm={confirmImport}
      />
    );
  }
  const refusal = result && 'refusal' in result ? result.refusal : fileRefusal;
  return (
    <RosterSourceForm
      guard={guard}
      error={refusal && t(`refusals.${refusal}`)}
      pastedText={pastedText}
      onPastedTextChange={setPastedText}
      onChooseFile={chooseFile}
      onPreview={() => setSource({ name: t('source.pastedText'), text: pastedText })}
    />
  );
}
