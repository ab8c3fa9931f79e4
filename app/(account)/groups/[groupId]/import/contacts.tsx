import type { ReactElement } from 'react';

import { NameSelection } from '@/components/import/NameSelection';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useContacts } from '@/lib/hooks/useContacts';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { useServices } from '@/lib/hooks/useServices';
import { translateMessage } from '@/lib/i18n';

export default function ContactsImportScreen(): ReactElement {
  const { contacts } = useServices();
  const contactsQuery = useContacts();
  const goBack = useGoBack();

  const extendAccessAction = {
    label: translateMessage('import.contacts.chooseMore'),
    onPress: () => contacts.extendAccess().then(() => contactsQuery.refetch()),
  };

  return (
    <Screen>
      <Header title={translateMessage('import.contacts.source')} />
      <QueryContent query={contactsQuery}>
        {({ access, people }) => {
          if (access === 'denied') {
            return (
              <EmptyState
                icon="lock-closed-outline"
                title={translateMessage('import.contacts.deniedTitle')}
                message={translateMessage('import.contacts.deniedMessage')}
                action={{
                  label: translateMessage('import.contacts.openSettings'),
                  icon: 'open-outline',
                  onPress: contacts.openSystemSettings,
                }}
              />
            );
          }
          if (people.length === 0) {
            return (
              <EmptyState
                icon="people-outline"
                title={translateMessage('import.contacts.emptyTitle')}
                message={translateMessage('import.contacts.emptyMessage')}
                action={
                  access === 'limited'
                    ? extendAccessAction
                    : { label: translateMessage('import.contacts.otherSource'), onPress: goBack }
                }
              />
            );
          }
          const limitedAccessBanner = (
            <Banner tone="info" message={translateMessage('import.contacts.limited')}>
              <TextButton {...extendAccessAction} />
            </Banner>
          );
          return (
            <NameSelection people={people} source="contacts" header={access === 'limited' && limitedAccessBanner} />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
