import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ContactsAccess } from '@/lib/services/types';

import { useIsAppInForeground } from './useIsAppInForeground';
import { useServices } from './useServices';

type Contacts = { access: ContactsAccess; people: { id: string; name: string }[] };

/** Asks for permission once. It checks again, without asking, on each return to the app, as from the system settings. */
export function useContacts(): UseQueryResult<Contacts> {
  const { contacts } = useServices();
  return useQuery({
    queryKey: ['contacts'],
    queryFn: async ({ client, queryKey }) => {
      const hasAsked = client.getQueryData(queryKey) !== undefined;
      const access = await (hasAsked ? contacts.getAccess() : contacts.requestAccess());
      return { access, people: access === 'denied' ? [] : await contacts.listContacts() };
    },
    enabled: useIsAppInForeground(),
    staleTime: 0,
    gcTime: 0,
  });
}
