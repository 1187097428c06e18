import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listUnlinkedTeams, requestTeamUpload } from '../../../data/sync/teamSharing';
import type { ScreenProps } from '../../../navigation/routes';
import { useSyncState } from '../../../state/SyncProvider';
import { useScreenQuery } from '../../../state/useScreenQuery';
import { useWrite } from '../../../state/useWrite';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { Header } from '../../../ui/Header';
import { CheckboxRow } from '../../../ui/ListRow';
import { QueryFallbackScreen } from '../../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TeamAvatar } from '../../teams/TeamAvatar';

/** Asks after a sign-in which of the teams that were made without an account should sync. */
export function UploadTeamsScreen({ navigation }: ScreenProps<'UploadTeams'>): ReactNode {
  const { t } = useTranslation('sync');
  const runWrite = useWrite();
  const username = useSyncState((state) => state.account?.username);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const query = useScreenQuery(['unlinkedTeams'], listUnlinkedTeams);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const selectedTeams = query.data.filter((team) => !excludedIds.includes(team.id));

  async function uploadTeams(): Promise<void> {
    const isSaved = await runWrite(async (database) => {
      for (const team of selectedTeams) await requestTeamUpload(database, team.id);
    });
    // Account shows the upload's progress and leads to each team's members.
    if (isSaved && navigation.isFocused()) navigation.replace('Account');
  }

  return (
    <Screen
      header={<Header title={t('upload.title')} leading="close" />}
      footer={
        <>
          <Button
            label={t('upload.confirm', { count: selectedTeams.length })}
            isDisabled={selectedTeams.length === 0}
            onPress={uploadTeams}
          />
          <Button
            label={t('upload.later')}
            tone="neutral"
            onPress={() => navigation.popTo('Home')}
          />
        </>
      }
    >
      <ScrollContent>
        <Text color="textMuted">{t('upload.message', { username })}</Text>
        <RowCard>
          {query.data.map((team, index) => (
            <CheckboxRow
              key={team.id}
              title={team.name}
              subtitle={team.category}
              leading={<TeamAvatar name={team.name} index={index} size={36} />}
              value={selectedTeams.includes(team)}
              onChange={(isSelected) =>
                setExcludedIds(
                  isSelected
                    ? excludedIds.filter((id) => id !== team.id)
                    : [...excludedIds, team.id],
                )
              }
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
