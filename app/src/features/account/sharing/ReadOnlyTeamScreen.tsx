import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../ui/Header';
import { Screen, ScrollContent } from '../../../ui/Screen';
import { TeamNotice } from './TeamNotice';

/** Replaces a form whose team is read-only. */
export function ReadOnlyTeamScreen({ teamId }: { teamId: string }): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Screen header={<Header title={t('sharing.readOnly')} leading="close" />}>
      <ScrollContent>
        <TeamNotice teamId={teamId} />
      </ScrollContent>
    </Screen>
  );
}
