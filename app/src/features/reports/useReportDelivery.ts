import { sentReportSchema } from '@hockey/core/records/sentReport';
import { renderReportCsv } from '@hockey/core/reports/renderReportCsv';
import type { Report } from '@hockey/core/reports/report';
import {
  applyContentPolicy,
  splitReportHtml,
  type ReportSnapshot,
} from '@hockey/core/reports/reportSnapshot';
import { useTranslation } from 'react-i18next';
import { saveSentReport } from '../../data/sentReports';
import { buildFileName } from '../../services/buildFileName';
import { useServices } from '../../services/ServicesContext';
import { useReportTranslator } from '../../state/SettingsProvider';
import { useWrite } from '../../state/useWrite';
import { useShowToast } from '../../ui/overlayStore';

interface ReportDelivery {
  /** Saves a SentReport, writes its PDF, then opens the composer or the share sheet. */
  sendReport: (snapshot: ReportSnapshot, channel: 'mail' | 'share') => Promise<void>;
  shareCsv: (report: Report) => Promise<void>;
}

/** The returned functions show each failure to the user, and do not reject. */
export function useReportDelivery(): ReportDelivery {
  const { t } = useTranslation('reports');
  const { writePdf, composeMail, writeCacheFile, shareFile, reportError } = useServices();
  const translator = useReportTranslator();
  const runWrite = useWrite();
  const showToast = useShowToast();

  /** Resolves to null when `work` fails. */
  async function runStep<Result>(
    step: 'pdf' | 'mail' | 'share' | 'csv',
    work: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await work();
    } catch (error) {
      reportError(error);
      showToast('error', t(`errors.${step}`));
      return null;
    }
  }

  return {
    async sendReport(snapshot, channel) {
      const { subject, bodyText, bodyHtml } = snapshot;
      if (!sentReportSchema.shape.bodyHtml.safeParse(bodyHtml).success)
        return showToast('error', t('errors.tooLarge'));
      if (!(await runWrite((database) => saveSentReport(database, snapshot)))) return;

      const { mailHtml, printHtml } = splitReportHtml(bodyHtml);
      const fileName = buildFileName(subject, 'pdf');
      const path = await runStep('pdf', () => writePdf(fileName, applyContentPolicy(printHtml)));
      if (path === null) return;

      const mimeType = 'application/pdf';
      if (channel === 'mail') {
        const draft = {
          subject,
          bodyText,
          bodyHtml: mailHtml,
          attachment: { path, fileName, mimeType },
        };
        if ((await runStep('mail', () => composeMail(draft))) !== 'no_account') return;
      }
      await runStep('share', () => shareFile({ path, mimeType, subject }));
    },

    async shareCsv(report) {
      const { subject } = report;
      await runStep('csv', async () => {
        const path = await writeCacheFile(
          buildFileName(subject, 'csv'),
          renderReportCsv(report, translator),
        );
        await shareFile({ path, mimeType: 'text/csv', subject });
      });
    },
  };
}
