import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { ContactsAccess } from '@/lib/services/types';

import { useServices } from './useServices';

type Contacts = { access: ContactsAccess; people: { id: string; name: string }[] };

/** Asks for permission once. It checks again, without asking, on each return to the app, as from the system settings. */
export function useContacts(): UseQueryResult<Contacts> {
  const { contacts } = useServices();
  const contactsQuery = useQuery({
    queryKey: ['contacts'],
    queryFn: async ({ client, queryKey }) => {
      const hasAsked = client.getQueryData(queryKey) !== undefined;
      const access = await (hasAsked ? contacts.getAccess() : contacts.requestAccess());
      return { access, people: access === 'denied' ? [] : await contacts.listContacts() };
    },
    gcTime: 0,
  });
  const { refetch } = contactsQuery;

  useEffect(() => {
    // The permission prompt itself ends with this event, so a request in progress is left to finish.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch({ cancelRefetch: false });
    });
    return () => subscription.remove();
  }, [refetch]);

  return contactsQuery;
}
