import { getFullName, type Player } from '@hockey/core/records/player';
import { searchContacts, type IndexedContact } from '@hockey/core/roster/contacts';
import { getNameKey } from '@hockey/core/roster/roster';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../ui/Badge';
import { CardCell } from '../../ui/CardCell';
import { EmptyState } from '../../ui/EmptyState';
import { TextBox } from '../../ui/forms/TextBox';
import { Column } from '../../ui/layout';
import { CheckboxRow } from '../../ui/ListRow';
import { CONTENT_COLUMN, SPACING, useTheme } from '../../ui/theme';

interface ContactListProps {
  contacts: IndexedContact[];
  teamPlayers: Player[];
  selectedContacts: IndexedContact[];
  onSelectionChange: (contacts: IndexedContact[]) => void;
  header: ReactNode;
}

export function ContactList({
  contacts,
  teamPlayers,
  selectedContacts,
  onSelectionChange,
  header,
}: ContactListProps): ReactNode {
  const { t } = useTranslation('rosterImport');
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<IndexedContact>>(null);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchContacts(contacts, query), [contacts, query]);
  const teamNameKeys = useMemo(() => new Set(teamPlayers.map(getNameKey)), [teamPlayers]);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderContact(contact: IndexedContact): ReactNode {
    const otherContacts = selectedContacts.filter(({ id }) => id !== contact.id);
    const isSelected = otherContacts.length < selectedContacts.length;
    const isOnTeam = teamNameKeys.has(contact.nameKey);
    return (
      <CheckboxRow
        title={getFullName(contact)}
        subtitle={isOnTeam ? t('contacts.onTeam') : undefined}
        leading={<IconBadge icon={UserRound} tone={isSelected ? 'primaryTint' : 'neutral'} />}
        isDisabled={isOnTeam && !isSelected}
        value={isSelected}
        onChange={(value) => onSelectionChange(value ? [...otherContacts, contact] : otherContacts)}
      />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <TextBox
          aria-label={t('contacts.search')}
          placeholder={t('contacts.search')}
          returnKeyType="search"
          clearButtonMode="always"
          value={query}
          onChangeText={changeQuery}
          style={styles.searchInput}
        />
        <View aria-hidden style={styles.searchIcon}>
          <Search size={20} color={colors.textMuted} />
        </View>
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        extraData={selectedContacts}
        keyExtractor={(contact) => contact.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            tone="neutral"
            title={t('contacts.noMatch.title')}
            message={t('contacts.noMatch.message')}
          />
        }
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        renderItem={({ item, index }) => (
          <CardCell isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderContact(item)}
          </CardCell>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, flex: 1 },
  search: { justifyContent: 'center', marginHorizontal: SPACING.lg, marginVertical: SPACING.md },
  searchInput: { paddingLeft: 44 },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: { paddingBottom: SPACING.md },
});
