import { formatClock } from '@hockey/core/game/clockText';
import type { TeamAction } from '@hockey/core/game/teamActions';
import { getActionName, joinLabels } from '@hockey/core/locales/gameLabels';
import { getFullName } from '@hockey/core/records/player';
import type { AnyRecord } from '@hockey/core/records/recordSchemas';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listTeamActions } from '../../../data/actionTypes';
import { listRejectedRecords } from '../../../data/sync/outbox';
import { UI_TRANSLATOR } from '../../../i18n/i18n';
import { useOptionalSyncClient } from '../../../state/SyncProvider';
import { useScreenQuery } from '../../../state/useScreenQuery';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Sheet, SheetPage } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';

const MAX_LISTED_RECORDS = 20;

export function RejectedRecordsNotice({
  teamId,
  rejectedCount,
}: {
  teamId: string;
  rejectedCount: number;
}): ReactNode {
  const { t } = useTranslation('sync');
  const [isOpen, setIsOpen] = useState(false);
  const summary = t('rejected.notice', { count: rejectedCount });
  return (
    <>
      <Notice tone="negativeTint" message={summary} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <RejectedRecordsPage teamId={teamId} summary={summary} />
        </Sheet>
      )}
    </>
  );
}

function RejectedRecordsPage({ teamId, summary }: { teamId: string; summary: string }): ReactNode {
  const { t } = useTranslation('sync');
  const client = useOptionalSyncClient();
  const { data } = useScreenQuery(['rejectedRecords', teamId], async (database) => ({
    rejectedRecords: await listRejectedRecords(database, teamId, MAX_LISTED_RECORDS),
    actions: await listTeamActions(database, teamId),
  }));
  return (
    <SheetPage
      title={t('rejected.title')}
      subtitle={summary}
      footer={client && <Button label={t('syncNow')} onPress={client.syncNow} />}
    >
      <Text color="textMuted">{t('rejected.message')}</Text>
      <RowCard>
        {data?.rejectedRecords.map(({ type, record, code }) => (
          <ListRow
            key={type + record.id}
            title={joinLabels([t(`rejected.types.${type}`), describeRecord(record, data.actions)])}
            subtitle={t(`rejected.reasons.${code}`)}
            subtitleColor="negative"
          />
        ))}
      </RowCard>
    </SheetPage>
  );
}

function describeRecord(record: AnyRecord, actions: TeamAction[]): string {
  if ('lastName' in record) return getFullName(record);
  if ('name' in record) return record.name;
  if ('opponent' in record) return record.opponent;
  if ('subject' in record) return record.subject;
  if ('label' in record) return record.label;
  const date = dayjs(record.updatedAt).format('D MMM');
  if (!('actionTypeId' in record)) return date;
  return joinLabels([
    getActionName(record.actionTypeId, actions, UI_TRANSLATOR),
    formatClock(record.clockSeconds),
    date,
  ]);
}
