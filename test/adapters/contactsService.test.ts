import { Contact, getPermissionsAsync, requestPermissionsAsync, type ContactsPermissionResponse } from 'expo-contacts';
import { openSettings } from 'expo-linking';

import { contactsService } from '@/lib/services/contactsService';

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', GIVEN_NAME: 'givenName', FAMILY_NAME: 'familyName' },
  ContactsSortOrder: { GivenName: 'givenName' },
  Contact: { getAllDetails: jest.fn(async () => []), presentAccessPicker: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'all' }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false, accessPrivileges: 'none' }, 'denied'],
])('reads the permission %j as %s', async (response, expectedAccess) => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue(response as ContactsPermissionResponse);

  expect(await contactsService.requestAccess()).toBe(expectedAccess);
});

it('checks access without a prompt', async () => {
  jest.mocked(getPermissionsAsync).mockResolvedValue({ granted: false } as ContactsPermissionResponse);

  expect(await contactsService.getAccess()).toBe('denied');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('requests only the names, sorted', async () => {
  await contactsService.listContacts();

  expect(Contact.getAllDetails).toHaveBeenCalledWith(['fullName', 'givenName', 'familyName'], {
    sortOrder: 'givenName',
  });
});

it('omits contacts without a name, whose fullName on Android is a phone number', async () => {
  jest.mocked(Contact.getAllDetails).mockResolvedValue([
    { id: '1', fullName: 'Olga', givenName: 'Olga' },
    { id: '2', fullName: '+44 20 7946 0000' },
    { id: '3', fullName: null },
  ]);

  expect(await contactsService.listContacts()).toEqual([{ id: '1', name: 'Olga' }]);
});

it('extends limited access through the system picker', async () => {
  await contactsService.extendAccess();

  expect(Contact.presentAccessPicker).toHaveBeenCalledWith();
});

it('opens the system settings', async () => {
  await contactsService.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith();
});
