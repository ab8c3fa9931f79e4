import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
  type ContactsPermissionResponse,
} from 'expo-contacts';
import { openSettings } from 'expo-linking';

import type { ContactsAccess, ContactsService } from './types';

function parseAccess({ granted, accessPrivileges }: ContactsPermissionResponse): ContactsAccess {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

export const contactsService: ContactsService = {
  requestAccess: async () => parseAccess(await requestPermissionsAsync()),
  getAccess: async () => parseAccess(await getPermissionsAsync()),
  async extendAccess() {
    await Contact.presentAccessPicker();
  },
  async listContacts() {
    const fields = [ContactField.FULL_NAME, ContactField.GIVEN_NAME, ContactField.FAMILY_NAME] as const;
    const contacts = await Contact.getAllDetails(fields, { sortOrder: ContactsSortOrder.GivenName });
    // On Android, the `fullName` of a contact without a name is its phone number or e-mail address.
    return contacts.flatMap(({ id, fullName, givenName, familyName }) =>
      fullName?.trim() && (givenName || familyName) ? [{ id, name: fullName }] : [],
    );
  },
  openSystemSettings: openSettings,
};
