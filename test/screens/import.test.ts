import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { services } from '@/test/support/app';
import { launchWithGroup } from '@/test/support/groups';
import {
  advanceTime,
  enterText,
  getControl,
  listLabels,
  pressControls,
  pressRepeatedly,
  setAppState,
} from '@/test/support/interactions';

function readFixture(fileName: string) {
  return readFileSync(`test/fixtures/rosters/${fileName}`);
}

async function pickFile(content: Buffer) {
  services.pickFile.mockResolvedValue({
    name: 'roster',
    size: content.length,
    readBytes: async () => new Uint8Array(content),
  });
  await pressControls(/^File, /);
}

it('removes the imported players on Undo', async () => {
  await launchWithGroup('import');
  await pickFile(readFixture('acceptance_check_2.csv'));

  await pressControls('Add 23 players', 'Undo');

  expect(getControl('Players 4')).toBeOnTheScreen();
});

describe('file import', () => {
  beforeEach(() => launchWithGroup('import', { players: ['Ada'] }));

  it('stays on the sources when the picker is cancelled', async () => {
    await pressControls(/^File, /);

    expect(screen.getByRole('heading', { name: 'Import players' })).toBeOnTheScreen();
  });

  it('previews the first 10 rows', async () => {
    await pickFile(readFixture('acceptance_check_2.csv'));

    expect(screen.getAllByRole('checkbox')).toHaveLength(10);
  });

  it('returns to the group with the added and skipped counts', async () => {
    await pickFile(readFixture('acceptance_check_2.csv'));
    await pressControls('Add 23 players');

    expect(screen.getByText('23 players added, 1 skipped')).toBeOnTheScreen();
  });

  it('gives the reason for each skipped row', async () => {
    await pickFile(Buffer.from('Name\nAda\nEve\nFay'));
    await pressControls('Eve', 'Add 1 player', 'See skipped');

    expect(screen.getByText('Already in the group')).toBeOnTheScreen();
    expect(screen.getByText('You unticked it')).toBeOnTheScreen();
  });

  it('reads names from the column that the organiser chooses', async () => {
    await pickFile(Buffer.from('Name,Partner\nEve,Fay'));
    await pressControls('Name, Name', 'Partner');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Fay');
  });

  it('reads the file again with the separator that the organiser chooses', async () => {
    await pickFile(Buffer.from('Eve;Adams\nFay;Brown'));
    await pressControls('Separator', 'Comma');

    expect(getControl('Fay;Brown')).toBeOnTheScreen();
  });

  it('says when the chosen sheet has no names', async () => {
    await pickFile(readFixture('first_sheet_empty.xlsx'));
    await pressControls('Sheet', 'Sheet1');

    expect(screen.getByText(/There are no names/)).toBeOnTheScreen();
    expect(getControl('Sheet')).toBeOnTheScreen();
  });

  it('counts the values that it does not recognize', async () => {
    await pickFile(Buffer.from('Name,Gender,Strength\nEve,q,high\nFay,f,2'));

    expect(screen.getByText(/^1 gender wasn’t recognised/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 strength isn’t a number/)).toBeOnTheScreen();
  });

  it('asks which spelling is right for a legacy encoding', async () => {
    await pickFile(readFixture('german_windows_1252.csv'));
    expect(screen.getByText('Which of these looks right?')).toBeOnTheScreen();

    await pressControls(/Jörg Müßlinger/);
    expect(screen.getByRole('checkbox', { name: 'Šimon Žavrek' })).toBeChecked();
  });

  it.each([
    ['password_protected.xlsx', /^Unreadable file/],
    ['rows_5001.csv', /up to 5,000 rows/],
    ['header_only.csv', /There are no names/],
  ])('explains why %s cannot be imported', async (fileName, expectedMessage) => {
    await pickFile(readFixture(fileName));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('names the limit for a file over 5 MB', async () => {
    await pickFile(Buffer.alloc(5 * 2 ** 20 + 1));

    expect(screen.getByText('A file can be up to 5 MB.')).toBeOnTheScreen();
  });
});

describe('pasted names', () => {
  beforeEach(() => launchWithGroup('import/paste', { players: ['Ada'] }));

  it('previews the names on the clipboard without list numbers', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('1. Eve\n2. Fay');
    await pressControls('Paste');

    expect(screen.getAllByText(/^(Eve|Fay)$/)).toHaveLength(2);
  });

  it('says when every name is already in the group', async () => {
    await enterText('Names', 'Ada');

    expect(getControl('Add players')).toBeDisabled();
    expect(screen.getByText('There are no new names to add.')).toBeOnTheScreen();
  });

  it('names the limit for more than 5,000 names', async () => {
    await enterText('Names', 'Eve\n'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent(/up to 5,000 names/);
  });

  it('imports once after a double tap', async () => {
    await enterText('Names', 'Eve, Fay, Gus');
    await pressRepeatedly('Add 3 players', 2);

    expect(getControl('Players 4')).toBeOnTheScreen();
  });
});

describe('contacts import', () => {
  it('adds the ticked contacts', async () => {
    await launchWithGroup('import/contacts', { players: [] });
    await pressControls('Pablo', 'Add 1 player');

    expect(listLabels(/ active$/)).toEqual(['Pablo active']);
  });

  it('says when there are no contacts', async () => {
    services.contacts.listContacts.mockResolvedValue([]);
    await launchWithGroup('import/contacts');

    expect(screen.getByText('No contacts found')).toBeOnTheScreen();
  });

  it('links to the system settings when access is denied', async () => {
    services.contacts.requestAccess.mockResolvedValue('denied');
    await launchWithGroup('import/contacts');
    await pressControls('Open settings');

    expect(services.contacts.openSystemSettings).toHaveBeenCalled();
  });

  it('finds access granted on return from the settings, without a second prompt', async () => {
    services.contacts.requestAccess.mockResolvedValue('denied');
    await launchWithGroup('import/contacts');
    await setAppState('background');
    await setAppState('active');

    expect(getControl('Olga')).toBeOnTheScreen();
    expect(services.contacts.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('asks once when the prompt sends the app to the background, as on Android', async () => {
    services.contacts.requestAccess.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 5000, 'denied')),
    );
    services.contacts.getAccess.mockResolvedValue('denied');
    await launchWithGroup('import/contacts');
    await setAppState('background');
    await setAppState('active');
    await advanceTime(5000);

    expect(screen.getByText('Contacts are switched off')).toBeOnTheScreen();
    expect(services.contacts.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('lists the contacts that are added to a limited selection', async () => {
    services.contacts.requestAccess.mockResolvedValue('limited');
    await launchWithGroup('import/contacts');
    services.contacts.extendAccess.mockImplementation(async () => {
      services.contacts.listContacts.mockResolvedValue([{ id: 'contact-3', name: 'Quinn' }]);
    });
    await pressControls('Choose more');

    expect(getControl('Quinn')).toBeOnTheScreen();
  });
});
