import { MAX_NAME_LENGTH } from '../records/fields';
import { getFullName, hasName, type PlayerName } from '../records/player';
import { foldText } from './foldText';
import { getNameKey } from './roster';

export interface Contact extends PlayerName {
  id: string;
}

export interface IndexedContact extends Contact {
  searchText: string;
  nameKey: string;
}

/** Returns the contacts that have a name, in alphabetical order, with names that a player can have. */
export function indexContacts(contacts: Contact[]): IndexedContact[] {
  return contacts
    .map(({ id, firstName, lastName }) => {
      const name = { firstName: cleanName(firstName), lastName: cleanName(lastName) };
      return { id, ...name, searchText: foldText(getFullName(name)), nameKey: getNameKey(name) };
    })
    .filter(hasName)
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

/** Returns the contacts whose name contains every word of `query`. */
export function searchContacts(contacts: IndexedContact[], query: string): IndexedContact[] {
  const words = foldText(query).split(/\s+/);
  return contacts.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}

function cleanName(name: string): string {
  // eslint-disable-next-line no-control-regex
  const unstorablePattern = /[\s\u0000-\u001f\ud800-\udfff]+/gu;
  return name.trim().slice(0, MAX_NAME_LENGTH).replace(unstorablePattern, ' ').trim();
}
