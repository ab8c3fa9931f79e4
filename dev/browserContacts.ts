import type { ContactsAccess, ContactsService } from '@/lib/services/types';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

const ACCESS_KEY = 'dev.contactsAccess';
const COUNT_KEY = 'dev.contactCount';
const DEFAULT_CONTACT_COUNT = 30;
const LIMITED_CONTACT_COUNT = 3;

const givenNames = ['Aisha', 'Bruno', 'Clara', 'Dmitri', 'Esme', 'Farid', 'Greta', 'Hiro', 'Imogen', 'José', 'Keira'];
const familyNames = [
  'Abara',
  'Birch',
  'Costa',
  'Dunne',
  'Eklund',
  'Faraj',
  'Gallo',
  'Hurst',
  'Iqbal',
  'Joyce',
  'Kemp',
  'Lowe',
  'Marsh',
];

function getStoredAccess(): ContactsAccess | null {
  return localStorage.getItem(ACCESS_KEY) as ContactsAccess | null;
}

function promptForAccess(question: string): ContactsAccess {
  const access = confirm(question) ? 'granted' : 'denied';
  localStorage.setItem(ACCESS_KEY, access);
  return access;
}

/** Invented contacts, with the browser's dialogs in place of the permission prompt and the system settings. */
export const browserContacts: ContactsService = {
  requestAccess: async () => getStoredAccess() ?? promptForAccess('Allow Team Maker to read your contacts?'),
  getAccess: async () => getStoredAccess() ?? 'denied',
  extendAccess: async () => localStorage.setItem(ACCESS_KEY, 'granted'),
  async listContacts() {
    const defaultCount = getStoredAccess() === 'limited' ? LIMITED_CONTACT_COUNT : DEFAULT_CONTACT_COUNT;
    const contacts = range(Number(localStorage.getItem(COUNT_KEY) ?? defaultCount)).map((index) => ({
      id: `contact-${index}`,
      name: `${givenNames[index % givenNames.length]} ${familyNames[index % familyNames.length]}`,
    }));
    return sortBy(contacts, 'name');
  },
  async openSystemSettings() {
    promptForAccess('System settings: allow Team Maker to read your contacts?');
    // On a phone, leaving the system settings brings the app back to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
