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
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME], { sortOrder: ContactsSortOrder.GivenName });
    return contacts.flatMap(({ id, fullName }) => (fullName?.trim() ? [{ id, name: fullName }] : []));
  },
  openSystemSettings: openSettings,
};
