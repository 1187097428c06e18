import { getShootingSide } from '@hockey/core/game/builtInActions';
import { isLargeAction, type TeamAction } from '@hockey/core/game/teamActions';
import { getActionName } from '@hockey/core/locales/gameLabels';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listTeamActions, moveTeamAction, updateTeamAction } from '../../data/actionTypes';
import { findTeam } from '../../data/teams';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useWrite } from '../../state/useWrite';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../ui/Screen';
import { SectionHeading } from '../../ui/SectionHeading';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';
import { getActionAppearance } from '../events/getActionAppearance';
import { ActionOrderRow } from './ActionOrderRow';
import { CustomActionsSection } from './CustomActionsSection';

export function ActionsScreen({ route }: ScreenProps<'Actions'>): ReactNode {
  const { teamId } = route.params;
  const { t } = useTranslation(['settings', 'common']);
  const runWrite = useWrite();
  const [isReordering, setIsReordering] = useState(false);
  const query = useScreenQuery(['actions', teamId], async (database) => {
    const team = await findTeam(database, teamId);
    return team && { team, actions: await listTeamActions(database, teamId) };
  });
  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { team, actions } = query.data;
  const getName = (actionId: string): string => getActionName(actionId, actions, UI_TRANSLATOR);

  function saveChanges(id: string, changes: Partial<TeamAction>): Promise<boolean> {
    return runWrite((database) => updateTeamAction(database, { teamId, id }, changes));
  }

  function renderButtonRows(group: TeamAction[]): ReactNode {
    return group.map(({ id, enabled }, index) =>
      isReordering ? (
        <ActionOrderRow
          key={id}
          actionId={id}
          title={getName(id)}
          isFirst={index === 0}
          isLast={index === group.length - 1}
          onMove={(offset) =>
            runWrite((database) => moveTeamAction(database, { teamId, id }, offset))
          }
        />
      ) : (
        <SwitchRow
          key={id}
          title={getName(id)}
          leading={<IconBadge {...getActionAppearance(id)} />}
          value={enabled}
          onChange={(value) => saveChanges(id, { enabled: value })}
        />
      ),
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('actions.title')}
          subtitle={team.name}
          trailing={
            <Button
              label={t(isReordering ? 'common:done' : 'actions.reorder')}
              tone="link"
              isCompact
              onPress={() => setIsReordering(!isReordering)}
            />
          }
        />
      }
    >
      <ScrollContent>
        {!isReordering && <CustomActionsSection teamId={teamId} actions={actions} />}
        {isReordering && <Notice message={t('actions.reorderHint')} />}
        <SectionHeading title={t('actions.large')} />
        <RowCard>{renderButtonRows(actions.filter(({ id }) => isLargeAction(id)))}</RowCard>
        <SectionHeading title={t('actions.small')} />
        <RowCard>{renderButtonRows(actions.filter(({ id }) => !isLargeAction(id)))}</RowCard>
        {!isReordering && (
          <>
            <Notice message={t('actions.hint')} />
            <SectionHeading title={t('actions.location')} />
            <RowCard>
              {actions
                .filter(({ id }) => getShootingSide(id) !== null)
                .map(({ id, hasLocationStep }) => (
                  <SwitchRow
                    key={id}
                    title={t('actions.locationLabel', { name: getName(id) })}
                    leading={<IconBadge {...getActionAppearance(id)} />}
                    value={hasLocationStep}
                    onChange={(value) => saveChanges(id, { hasLocationStep: value })}
                  />
                ))}
            </RowCard>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
