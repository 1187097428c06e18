import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createSampleTeam } from '../../data/sampleTeam';
import { useAppNavigation } from '../../navigation/routes';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';

export function SampleTeamButton(): ReactNode {
  const { t } = useTranslation('seasonStatistics');
  const navigation = useAppNavigation();
  const runWrite = useWrite();

  async function openSampleTeam(): Promise<void> {
    let teamId = '';
    const isSaved = await runWrite(async (database) => {
      teamId = await createSampleTeam(database);
    });
    if (isSaved) navigation.navigate('TeamDetail', { teamId, tab: 'statistics' });
  }

  return <Button label={t('exploreSample')} tone="neutral" onPress={openSampleTeam} />;
}
