import type { IndexedContact } from '@hockey/core/roster/contacts';
import BookUser from 'lucide-react-native/icons/book-user';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useIsTeamReadOnly } from '../../state/useIsTeamReadOnly';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { DiscardSheet } from '../../ui/forms/DiscardSheet';
import { useLeaveGuard } from '../../ui/forms/useLeaveGuard';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { QueryFallbackScreen } from '../../ui/QueryFallback';
import { Screen, ScrollContent } from '../../ui/Screen';
import { ReadOnlyTeamScreen } from '../account/sharing/ReadOnlyTeamScreen';
import { ContactList } from './ContactList';
import { useContacts } from './useContacts';
import { useImportPlayers } from './useImportPlayers';
import { useTeamPlayers } from './useTeamPlayers';

export function ContactsImportScreen({
  route,
  navigation,
}: ScreenProps<'ContactsImport'>): ReactNode {
  const { teamId } = route.params;
  const { t } = useTranslation('rosterImport');
  const { openSystemSettings, reportError } = useServices();
  const playersQuery = useTeamPlayers(teamId);
  const contactsQuery = useContacts();
  const [selectedContacts, setSelectedContacts] = useState<IndexedContact[]>([]);
  const selectedCount = selectedContacts.length;
  const guard = useLeaveGuard(selectedCount > 0);
  const importPlayers = useImportPlayers(teamId, guard);

  const isReadOnly = useIsTeamReadOnly(teamId);
  if (isReadOnly) return <ReadOnlyTeamScreen teamId={teamId} />;
  if (!playersQuery.data) return <QueryFallbackScreen query={playersQuery} />;
  if (!contactsQuery.data) return <QueryFallbackScreen query={contactsQuery} />;
  const { access, contacts } = contactsQuery.data;

  function importSelection(): Promise<void> {
    return importPlayers(
      selectedContacts.map(({ firstName, lastName }) => ({
        firstName,
        lastName,
        number: null,
        position: 'F',
      })),
      'numbers',
    );
  }

  function openSettings(): void {
    openSystemSettings().catch(reportError);
  }

  function startManualEntry(): void {
    navigation.replace('PlayerEdit', { teamId });
  }

  if (contacts.length === 0) {
    const state = access === 'denied' ? 'denied' : 'empty';
    return (
      <Screen header={<Header title={t('contacts.title')} leading="close" />}>
        <ScrollContent>
          <EmptyState
            icon={access === 'denied' ? Lock : BookUser}
            title={t(`contacts.${state}.title`)}
            message={access === 'limited' ? t('contacts.limited') : t(`contacts.${state}.message`)}
          >
            {access !== 'granted' && (
              <Button label={t('contacts.openSettings')} onPress={openSettings} />
            )}
            <Button label={t('contacts.addManually')} tone="link" onPress={startManualEntry} />
          </EmptyState>
        </ScrollContent>
        <DiscardSheet guard={guard} />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t('contacts.title')}
          leading="close"
          trailing={
            <IconButton label={t('contacts.addManually')} icon={Plus} onPress={startManualEntry} />
          }
        />
      }
      footer={
        <Button
          label={selectedCount > 0 ? t('import', { count: selectedCount }) : t('contacts.select')}
          isDisabled={selectedCount === 0}
          onPress={importSelection}
        />
      }
    >
      <ContactList
        contacts={contacts}
        teamPlayers={playersQuery.data}
        selectedContacts={selectedContacts}
        onSelectionChange={setSelectedContacts}
        header={
          access === 'limited' && (
            <>
              <Notice tone="warningTint" message={t('contacts.limited')} />
              <Button
                label={t('contacts.openSettings')}
                tone="primaryTint"
                isCompact
                onPress={openSettings}
              />
            </>
          )
        }
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
