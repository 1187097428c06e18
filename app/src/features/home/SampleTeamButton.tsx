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

  function openSampleTeam(): Promise<boolean> {
    return runWrite(createSampleTeam, (teamId) =>
      navigation.navigate('TeamDetail', { teamId, tab: 'statistics' }),
    );
  }

  return <Button label={t('exploreSample')} tone="neutral" onPress={openSampleTeam} />;
}
