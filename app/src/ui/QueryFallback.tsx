import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { layout } from './layout';
import { Screen, ScrollContent } from './Screen';
import { useTheme } from './theme';

/** Most reads finish sooner, and a spinner would only flash. */
const SPINNER_DELAY_MS = 400;

interface QueryState {
  data: unknown;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** What to show for a query without data: it is loading, it failed, or its record is deleted. */
export function QueryFallback({ query }: { query: QueryState }): ReactNode {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  if (query.isError) {
    return (
      <ScrollContent>
        <EmptyState
          icon={CircleAlert}
          tone="negativeTint"
          title={t('readError.title')}
          message={t('readError.message')}
        >
          <Button label={t('tryAgain')} onPress={() => query.refetch()} />
        </EmptyState>
      </ScrollContent>
    );
  }
  if (query.data === null) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Trash}
          tone="neutral"
          title={t('deleted.title')}
          message={t('deleted.message')}
        >
          <Button label={t('goBack')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return <DelayedSpinner />;
}

export function QueryFallbackScreen({
  query,
  isScoreboard,
}: {
  query: QueryState;
  isScoreboard?: boolean;
}): ReactNode {
  return (
    <Screen header={<Header isScoreboard={isScoreboard} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function DelayedSpinner(): ReactNode {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    isVisible && (
      <ActivityIndicator
        aria-label={t('loading')}
        size="large"
        color={colors.primary}
        style={layout.fill}
      />
    )
  );
}
