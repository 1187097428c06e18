import type { Report } from '@hockey/core/reports/report';
import { createReportSnapshot } from '@hockey/core/reports/reportSnapshot';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useReportTranslator } from '../../state/SettingsProvider';
import { IconBadge } from '../../ui/Badge';
import { RowCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SheetPage, useCloseSheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';
import { useExclusiveTask } from '../../ui/useExclusiveTask';
import { useReportDelivery } from './useReportDelivery';

const FORMATS = [
  { format: 'pdf', icon: FileText },
  { format: 'csv', icon: FileSpreadsheet },
] as const;

type Format = (typeof FORMATS)[number]['format'];

/** The content of a `Sheet` that offers a report as PDF and as CSV. */
export function ShareReportPage({ buildReport }: { buildReport: () => Report }): ReactNode {
  const { t } = useTranslation(['reports', 'settings']);
  const { colors } = useTheme();
  const translator = useReportTranslator();
  const closeSheet = useCloseSheet();
  const { sendReport, shareCsv } = useReportDelivery();
  const { pendingTask, runTask } = useExclusiveTask<Format>();

  async function shareReport(format: Format): Promise<void> {
    if (format === 'csv') await shareCsv(buildReport());
    else await sendReport(createReportSnapshot(buildReport(), translator), 'share');
    // iOS cannot present the share sheet while a Modal is closing, so this closes afterwards.
    closeSheet();
  }

  return (
    <SheetPage
      title={t('share.title')}
      subtitle={t('share.language', {
        language: t(`settings:language.names.${translator.language}`),
      })}
    >
      <RowCard>
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            title={t(`share.${format}`)}
            subtitle={t(`share.${format}Hint`)}
            leading={<IconBadge icon={icon} />}
            trailing={
              pendingTask === format && <ActivityIndicator aria-hidden color={colors.primary} />
            }
            onPress={() => runTask(format, () => shareReport(format))}
          />
        ))}
      </RowCard>
    </SheetPage>
  );
}
