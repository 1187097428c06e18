import {
  canAddCustomAction,
  listCustomActions,
  MAX_CUSTOM_ACTIONS,
  type TeamAction,
} from '@hockey/core/game/teamActions';
import Plus from 'lucide-react-native/icons/plus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useShowToast } from '../../ui/overlayStore';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';

export function CustomActionsSection({
  teamId,
  actions,
}: {
  teamId: string;
  actions: TeamAction[];
}): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const customActions = listCustomActions(actions);
  const counts = { customCount: customActions.length, limit: MAX_CUSTOM_ACTIONS };

  function startAdding(): void {
    if (canAddCustomAction(actions)) navigation.navigate('ActionEdit', { teamId });
    else showToast('error', t('actions.limit', counts));
  }

  return (
    <>
      <SectionHeading title={t('actions.custom')} detail={t('actions.customCount', counts)} />
      {customActions.length > MAX_CUSTOM_ACTIONS && (
        <Notice tone="warningTint" message={t('actions.overLimit', counts)} />
      )}
      {customActions.length === 0 ? (
        <Text color="textMuted">{t('actions.customHint')}</Text>
      ) : (
        <RowCard>
          {customActions.map(({ id, label, isInverse }) => (
            <ListRow
              key={id}
              title={label}
              subtitle={t(isInverse ? 'actions.worse' : 'actions.better')}
              leading={
                isInverse ? (
                  <IconBadge icon={TrendingDown} tone="negativeTint" />
                ) : (
                  <IconBadge icon={TrendingUp} tone="positiveTint" />
                )
              }
              onPress={() => navigation.navigate('ActionEdit', { teamId, actionId: id })}
            />
          ))}
        </RowCard>
      )}
      <Button label={t('actions.add')} icon={Plus} tone="primaryTint" onPress={startAdding} />
    </>
  );
}
