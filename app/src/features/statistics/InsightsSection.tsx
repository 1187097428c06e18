import { joinLabels } from '@hockey/core/locales/gameLabels';
import type { Insights } from '@hockey/core/statistics/insights/buildInsights';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scale from 'lucide-react-native/icons/scale';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReportTranslator } from '../../state/SettingsProvider';
import { IconBadge } from '../../ui/Badge';
import { Card, RowCard } from '../../ui/Card';
import { Column, layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';

export function InsightsSection({ insights }: { insights: Insights }): ReactNode {
  const { t } = useReportTranslator();
  const groups = [
    {
      claims: insights.strengths,
      label: t('insights.strength'),
      icon: TrendingUp,
      tone: 'positiveTint',
    },
    {
      claims: insights.weaknesses,
      label: t('insights.weakness'),
      icon: TrendingDown,
      tone: 'negativeTint',
    },
    { claims: insights.pending, label: null, icon: Hourglass, tone: 'neutral' },
  ] as const;
  const rows = groups.flatMap(({ claims, label, icon, tone }) =>
    claims.map(({ topicId, title, detail, comparison }) => (
      <View
        key={topicId}
        accessible
        role="group"
        aria-label={joinLabels([label, title, detail, comparison])}
      >
        <ListRow
          title={title}
          subtitle={comparison ? `${detail}\n${comparison}` : detail}
          leading={<IconBadge icon={icon} tone={tone} />}
        />
      </View>
    )),
  );
  return (
    <Column>
      <SectionHeading title={t('insights.title')} />
      {insights.notice !== null && (
        <Card style={layout.row}>
          <IconBadge icon={Scale} tone="neutral" />
          <Text color="textMuted" style={layout.fill}>
            {insights.notice}
          </Text>
        </Card>
      )}
      {rows.length > 0 && <RowCard>{rows}</RowCard>}
    </Column>
  );
}
