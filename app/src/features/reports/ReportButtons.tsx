import type { Report } from '@hockey/core/reports/report';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { EmailButton } from './EmailButton';
import { ShareReportPage } from './ShareReportPage';

/** The Email and share buttons of a scoreboard-coloured header. */
export function ReportButtons({ buildReport }: { buildReport: () => Report }): ReactNode {
  const { t } = useTranslation('reports');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <EmailButton buildReport={buildReport} />
      <IconButton
        label={t('share.title')}
        icon={Share}
        color="onScoreboard"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet onClose={() => setIsSheetOpen(false)}>
          <ShareReportPage buildReport={buildReport} />
        </Sheet>
      )}
    </>
  );
}
