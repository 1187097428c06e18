import { indexContacts, type IndexedContact } from '@hockey/core/roster/contacts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import type { ContactsAccess } from '../../services/ImportServices';
import { useServices } from '../../services/ServicesContext';

interface AddressBook {
  access: ContactsAccess;
  contacts: IndexedContact[];
}

/** Requests access once, and reads again whenever the user returns from the system settings. */
export function useContacts(): UseQueryResult<AddressBook> {
  const { requestContactsAccess, checkContactsAccess, listContacts } = useServices();
  const hasRequestedRef = useRef(false);
  const query = useQuery({
    queryKey: ['contacts'],
    // Database commits invalidate every query that is not static.
    staleTime: 'static',
    async queryFn() {
      // Closing the prompt also makes the app active, so a request on each read would prompt again.
      const access = await (hasRequestedRef.current
        ? checkContactsAccess()
        : requestContactsAccess());
      hasRequestedRef.current = true;
      return { access, contacts: access === 'denied' ? [] : indexContacts(await listContacts()) };
    },
  });

  const { refetch } = query;
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return query;
}
