import dayjs from 'dayjs';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useSyncClient, useSyncState } from '../../state/SyncProvider';
import { getSyncStatus } from '../../sync/syncStore';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, Divider } from '../../ui/Card';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SYNC_STATUS_APPEARANCES } from './syncStatusAppearances';

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation(['sync', 'account']);
  const { getNow } = useServices();
  const client = useSyncClient();
  const navigation = useAppNavigation();
  const status = useSyncState(getSyncStatus);
  const lastSyncAt = useSyncState((state) => state.lastSyncAt);
  const unsentCount = useSyncState((state) => state.unsentCount);

  function formatLastSync(): string {
    if (lastSyncAt === null) return t('never');
    const time = dayjs(lastSyncAt);
    return time.isSame(getNow(), 'day')
      ? t('today', { time: time.format('HH:mm') })
      : time.format('D MMM, HH:mm');
  }

  return (
    <Card>
      <Row gap="md">
        <IconBadge {...SYNC_STATUS_APPEARANCES[status]} size={46} />
        <View aria-live="polite" style={layout.fill}>
          <Text variant="headline">{t(`status.${status}`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`explanations.${status}`)}
          </Text>
        </View>
      </Row>
      <Divider />
      <Row style={layout.alignTop}>
        <Figure label={t('lastSync')} value={formatLastSync()} />
        <Figure label={t('unsent')} value={String(unsentCount)} />
      </Row>
      {status === 'signInRequired' ? (
        <Button
          label={t('account:signIn')}
          isCompact
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <Button
          label={t('syncNow')}
          icon={RefreshCw}
          tone={status === 'failed' ? 'primary' : 'primaryTint'}
          isCompact
          onPress={client.syncNow}
        />
      )}
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={layout.fill}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading" isTabular>
        {value}
      </Text>
    </View>
  );
}
