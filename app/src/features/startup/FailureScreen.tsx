import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScrollContent } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';

export type FailureKind = 'crash' | 'unreadableDatabase' | 'newerDatabase';

export function FailureScreen({
  kind,
  onRetry,
}: {
  kind: FailureKind;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation('common');
  const { isDark } = useTheme();
  return (
    <Screen header={<StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}>
      <ScrollContent>
        <EmptyState
          icon={CircleAlert}
          tone="negativeTint"
          title={t(`failure.${kind}.title`)}
          message={t(`failure.${kind}.message`)}
        >
          {kind !== 'newerDatabase' && (
            <Button label={t(`failure.${kind}.retry`)} onPress={onRetry} />
          )}
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
