import BookUser from 'lucide-react-native/icons/book-user';
import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APP_VERSION } from '../../appVersion';
import { IconBadge } from '../../ui/Badge';
import { Card, RowCard } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScrollContent } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, useTheme } from '../../ui/theme';

const DATA_TOPICS = [
  { key: 'local', icon: Smartphone },
  { key: 'sync', icon: Cloud },
  { key: 'sharing', icon: Share },
  { key: 'contacts', icon: BookUser },
  { key: 'errors', icon: Bug },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { colors } = useTheme();
  return (
    <Screen header={<Header title={t('about.title')} />}>
      <ScrollContent>
        <Card style={{ backgroundColor: colors.scoreboard }}>
          <View>
            <Text
              variant="digitsLarge"
              color="onScoreboard"
              maxFontSizeMultiplier={GRID_FONT_SCALE}
            >
              {t('common:appName')}
            </Text>
            <Text color="onScoreboardMuted">{t('about.version', { version: APP_VERSION })}</Text>
          </View>
        </Card>
        <SectionHeading title={t('about.dataTitle')} />
        <RowCard>
          {DATA_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`about.${key}.title`)}
              subtitle={t(`about.${key}.text`)}
              leading={<IconBadge icon={icon} />}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}
