import type { GameDetail } from '@hockey/core/game/gameDetail';
import { getGameKey } from '@hockey/core/records/game';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { IconBadge } from '../../../ui/Badge';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { SheetPage } from '../../../ui/Sheet';
import { getOpponentLabel } from '../../games/getOpponentLabel';
import { useSetStep } from '../entryStore';

export function MenuPage({ detail }: { detail: GameDetail }): ReactNode {
  const { t } = useTranslation(['liveEntry', 'games']);
  const navigation = useAppNavigation();
  const setStep = useSetStep();

  function openScreen(name: 'EventEdit' | 'GameEdit'): void {
    setStep(null);
    navigation.navigate(name, getGameKey(detail.game));
  }

  return (
    <SheetPage title={t('games:menu.title')} subtitle={getOpponentLabel(detail.game)}>
      <RowCard>
        <ListRow
          title={t('menu.addEvent')}
          subtitle={t('menu.addEventHint')}
          leading={<IconBadge icon={Plus} />}
          onPress={() => openScreen('EventEdit')}
        />
        <ListRow
          title={t('menu.latePlayer')}
          subtitle={t('menu.latePlayerHint')}
          leading={<IconBadge icon={UserPlus} />}
          onPress={() => setStep({ name: 'latePlayer' })}
        />
        <ListRow
          title={t('games:menu.details')}
          subtitle={t('games:menu.detailsHint')}
          leading={<IconBadge icon={ClipboardList} />}
          onPress={() => openScreen('GameEdit')}
        />
      </RowCard>
    </SheetPage>
  );
}
