import {
  canAddCustomAction,
  MAX_CUSTOM_ACTIONS,
  type TeamAction,
} from '@hockey/core/game/teamActions';
import { getActionName } from '@hockey/core/locales/gameLabels';
import { nameSchema } from '@hockey/core/records/fields';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  addCustomAction,
  countActionEvents,
  deleteCustomAction,
  listTeamActions,
  updateTeamAction,
} from '../../data/actionTypes';
import { findTeam } from '../../data/teams';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { useScreenQuery } from '../../state/useScreenQuery';
import { useWrite } from '../../state/useWrite';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/forms/Field';
import { FormScreen } from '../../ui/forms/FormScreen';
import { FormTextField } from '../../ui/forms/TextField';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';

const actionFormSchema = z.object({ label: nameSchema, isInverse: z.boolean() });

interface ActionFormProps {
  teamId: string;
  action: TeamAction | undefined;
  actions: TeamAction[];
  eventCount: number;
}

export function ActionEditScreen({ route }: ScreenProps<'ActionEdit'>): ReactNode {
  const { teamId, actionId } = route.params;
  const query = useScreenQuery(
    [teamId, actionId],
    async (database): Promise<ActionFormProps | null> => {
      const actions = await listTeamActions(database, teamId);
      const action = actions.find(({ id }) => id === actionId);
      if ((actionId && !action) || !(await findTeam(database, teamId))) return null;
      const eventCount = action ? await countActionEvents(database, { teamId, id: action.id }) : 0;
      return { teamId, action, actions, eventCount };
    },
  );
  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  return query.data ? <ActionForm {...query.data} /> : <QueryFallbackScreen query={query} />;
}

function ActionForm({ teamId, action, actions, eventCount }: ActionFormProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const runWrite = useWrite();
  const form = useForm({
    resolver: zodResolver(actionFormSchema),
    defaultValues: { label: action?.label ?? '', isInverse: action?.isInverse ?? false },
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  function findConflictMessage(label: string): string | null {
    if (!action && !canAddCustomAction(actions))
      return t('actions.limit', { limit: MAX_CUSTOM_ACTIONS });
    const isNameTaken = actions.some(
      ({ id }) =>
        id !== action?.id &&
        getActionName(id, actions, UI_TRANSLATOR).toLowerCase() === label.toLowerCase(),
    );
    return isNameTaken ? t('actions.form.nameTaken') : null;
  }

  async function saveAction(values: z.infer<typeof actionFormSchema>): Promise<void> {
    const message = findConflictMessage(values.label);
    if (message)
      return form.setError('label', { type: 'conflict', message }, { shouldFocus: true });
    const isSaved = await runWrite((database) =>
      action
        ? updateTeamAction(database, { teamId, id: action.id }, values)
        : addCustomAction(database, teamId, values),
    );
    if (isSaved) guard.leaveScreen();
  }

  const deletion = action && {
    title: t('actions.deletion.title', { name: action.label }),
    message: t('actions.deletion.message', { count: eventCount }),
    confirmLabel: t('actions.deletion.confirm'),
    async onConfirm(): Promise<void> {
      const isDeleted = await runWrite((database) =>
        deleteCustomAction(database, { teamId, id: action.id }),
      );
      if (isDeleted) guard.leaveScreen();
    },
  };

  return (
    <FormScreen
      title={t(action ? 'actions.form.editTitle' : 'actions.form.newTitle')}
      guard={guard}
      deletion={deletion}
      footer={<Button label={t('common:save')} onPress={() => form.handleSubmit(saveAction)()} />}
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('actions.form.name')}
        placeholder={t('actions.form.namePlaceholder')}
        hint={t('actions.form.nameHint')}
        invalidMessage={t('common:invalid.name')}
        autoCapitalize="sentences"
        autoFocus={!action}
      />
      <Field label={t('actions.form.meaning')} hint={t('actions.form.meaningHint')}>
        <Controller
          control={form.control}
          name="isInverse"
          render={({ field }) => (
            <SegmentedControl
              label={t('actions.form.meaning')}
              options={[
                { value: false, label: t('actions.better') },
                { value: true, label: t('actions.worse') },
              ]}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
    </FormScreen>
  );
}
