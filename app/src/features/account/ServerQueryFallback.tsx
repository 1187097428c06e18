import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryFallback } from '../../ui/QueryFallback';
import { ScrollContent } from '../../ui/Screen';
import { describeRequestError } from './describeRequestError';

export function ServerQueryFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation('common');
  if (!query.isError) return <QueryFallback query={query} />;
  return (
    <ScrollContent>
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('readError.title')}
        message={describeRequestError(query.error)}
      >
        <Button label={t('tryAgain')} onPress={() => query.refetch()} />
      </EmptyState>
    </ScrollContent>
  );
}
