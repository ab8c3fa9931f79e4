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
import { translate } from '@/lib/i18n';

export default function ContactsImportScreen(): ReactElement {
  const { contacts } = useServices();
  const contactsQuery = useContacts();
  const goBack = useGoBack();

  const extendAccessAction = {
    label: translate('import.contacts.chooseMore'),
    onPress: () => contacts.extendAccess().then(() => contactsQuery.refetch()),
  };

  return (
    <Screen>
      <Header title={translate('import.contacts.source')} />
      <QueryContent query={contactsQuery}>
        {({ access, people }) => {
          if (access === 'denied') {
            return (
              <EmptyState
                icon="lock-closed-outline"
                title={translate('import.contacts.deniedTitle')}
                message={translate('import.contacts.deniedMessage')}
                action={{
                  label: translate('import.contacts.openSettings'),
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
                title={translate('import.contacts.emptyTitle')}
                message={translate('import.contacts.emptyMessage')}
                action={
                  access === 'limited'
                    ? extendAccessAction
                    : { label: translate('import.contacts.otherSource'), onPress: goBack }
                }
              />
            );
          }
          const limitedAccessBanner = (
            <Banner tone="info" message={translate('import.contacts.limited')}>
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
