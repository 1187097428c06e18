import { joinLabels } from '@hockey/core/locales/gameLabels';
import { applyContentPolicy, splitReportHtml } from '@hockey/core/reports/reportSnapshot';
import dayjs from 'dayjs';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteSentReport, findSentReport } from '../../data/sentReports';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { ConfirmationSheet } from '../../ui/ConfirmationSheet';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { layout, Row } from '../../ui/layout';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { useExclusiveTask } from '../../ui/useExclusiveTask';
import { useReportDelivery } from './useReportDelivery';

export function SentReportScreen({ route, navigation }: ScreenProps<'SentReport'>): ReactNode {
  const { t } = useTranslation('reports');
  const { HtmlView } = useServices();
  const runWrite = useWrite();
  const { sendReport } = useReportDelivery();
  const { runTask } = useExclusiveTask<'mail' | 'share'>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const query = useScreenQuery([route.params], (database) =>
    findSentReport(database, route.params),
  );
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const report = query.data;

  function sendAgain(channel: 'mail' | 'share'): Promise<void> {
    return runTask(channel, () => sendReport(report, channel));
  }

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await runWrite((database) => deleteSentReport(database, report));
    if (isDeleted && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          title={t('viewer.title')}
          subtitle={joinLabels([
            UI_TRANSLATOR.formatDate(report.sentAt, 'full'),
            dayjs(report.sentAt).format('HH:mm'),
          ])}
          trailing={
            <IconButton
              label={t('delete.label')}
              icon={Trash}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          }
        />
      }
      footer={
        <Row>
          <Button
            label={t('viewer.sharePdf')}
            icon={Share}
            tone="primaryTint"
            style={layout.fill}
            onPress={() => sendAgain('share')}
          />
          <Button
            label={t('viewer.sendAgain')}
            icon={Mail}
            style={layout.fill}
            onPress={() => sendAgain('mail')}
          />
        </Row>
      }
    >
      <HtmlView
        label={report.subject}
        html={applyContentPolicy(splitReportHtml(report.bodyHtml).mailHtml)}
      />
      {isConfirmingDeletion && (
        <ConfirmationSheet
          isDestructive
          icon={Trash}
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('delete.label')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
