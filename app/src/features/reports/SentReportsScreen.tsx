import { joinLabels } from '@hockey/core/locales/gameLabels';
import dayjs from 'dayjs';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Mail from 'lucide-react-native/icons/mail';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listSentReports, type SentReportSummary } from '../../data/sentReports';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useScreenQuery } from '../../state/useScreenQuery';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { GroupedList, type ListSection } from '../../ui/GroupedList';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';

const SCOPE_ICONS = {
  single: Users,
  game: ChartColumn,
  sheet: ClipboardList,
  tournament: Trophy,
  season: CalendarRange,
  all_seasons: CalendarRange,
  player: User,
};

export function SentReportsScreen({ navigation }: ScreenProps<'SentReports'>): ReactNode {
  const { t } = useTranslation('reports');
  const query = useScreenQuery([], listSentReports);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  return (
    <Screen header={<Header title={t('list.title')} />}>
      <GroupedList
        sections={groupByDay(query.data)}
        getKey={({ teamId, id }) => `${teamId}/${id}`}
        renderItem={(report) => <SentReportRow report={report} />}
        empty={
          <EmptyState icon={Mail} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
            <Button label={t('list.showTeams')} onPress={() => navigation.popTo('Home')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function SentReportRow({ report }: { report: SentReportSummary }): ReactNode {
  const { teamId, id, scope, subject, sentAt, language } = report;
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  // A subject joins the report's title, the game, team or player, and then the date or season.
  const [title, name = subject, ...details] = subject.split(' · ');
  const lines = [
    joinLabels([title, ...details]),
    joinLabels([dayjs(sentAt).format('HH:mm'), t(`language.names.${language}`)]),
  ];
  return (
    <ListRow
      title={name}
      subtitle={lines.join('\n')}
      leading={<IconBadge icon={SCOPE_ICONS[scope]} />}
      onPress={() => navigation.navigate('SentReport', { teamId, id })}
    />
  );
}

function groupByDay(reports: SentReportSummary[]): ListSection<SentReportSummary>[] {
  const sections: ListSection<SentReportSummary>[] = [];
  for (const report of reports) {
    const title = UI_TRANSLATOR.formatDate(report.sentAt, 'full');
    const lastSection = sections.at(-1);
    if (lastSection?.title === title) lastSection.data.push(report);
    else sections.push({ key: title, title, data: [report] });
  }
  return sections;
}
