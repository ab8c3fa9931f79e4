import { screen } from '@testing-library/react-native';

import { launchApp, launchSignedIn, services, storeSession } from '@/test/support/app';
import { failNextWrite } from '@/test/support/failures';
import { TWO_TEAMS, insertGroup, launchWithGroup } from '@/test/support/groups';
import {
  describeBackButton,
  enterText,
  getControl,
  listLabels,
  pressBackButton,
  pressControls,
  pressRepeatedly,
} from '@/test/support/interactions';

describe('list of groups', () => {
  it('shows a new group with no players', async () => {
    await launchSignedIn();
    await pressControls('Create');
    await enterText('Group name', 'Quiz night');
    await pressControls('Create group');

    expect(getControl(/^Quiz night, 0 players, 0 teams/)).toBeOnTheScreen();
  });

  it('lists the most recently changed group first', async () => {
    const database = await storeSession();
    await insertGroup(database, { name: 'Older' });
    await insertGroup(database, { name: 'Newer' });
    await launchApp();
    expect(listLabels(/^Options for/)).toEqual(['Options for Newer', 'Options for Older']);

    await pressControls(/^Older, /, 'Ada active', 'Back');

    expect(listLabels(/^Options for/)).toEqual(['Options for Older', 'Options for Newer']);
  });

  it.each([
    ['without teams on the Players tab', [], 'Players 4'],
    ['with teams on the Teams tab', TWO_TEAMS, 'Teams 2'],
  ])('opens a group %s', async (_description, teams, expectedTab) => {
    await launchWithGroup('home', { teams });
    await pressControls(/^Year 7 PE, /);

    expect(getControl(expectedTab)).toBeSelected();
  });
});

describe('group menu', () => {
  beforeEach(async () => {
    await launchWithGroup('home', { teams: TWO_TEAMS });
    await pressControls('Options for Year 7 PE');
  });

  it('renames the group', async () => {
    await pressControls('Rename');
    await enterText('Group name', 'Year 8 PE');
    await pressControls('Save');

    expect(listLabels(/^Options for/)).toEqual(['Options for Year 8 PE']);
  });

  it('duplicates the players without the teams', async () => {
    await pressControls('Duplicate group', 'Duplicate');

    expect(getControl(/^Year 7 PE \(copy\), 4 players, 0 teams/)).toBeOnTheScreen();
  });

  it('deletes the group, with Undo', async () => {
    await pressControls('Delete group');
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();

    await pressControls('Undo');
    expect(getControl(/^Year 7 PE, 4 players, 2 teams/)).toBeOnTheScreen();
  });
});

describe('group name form', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await pressControls('Create');
  });

  it.each([
    ['a blank name', '  ', 'Enter a name.'],
    ['a name of 61 characters', 'a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses %s', async (_description, name, expectedMessage) => {
    await enterText('Group name', name);
    await pressControls('Create group');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('creates one group after a double tap', async () => {
    await enterText('Group name', 'Quiz night');
    await pressRepeatedly('Create group', 2);

    expect(listLabels(/^Options for/)).toHaveLength(1);
  });

  it('reports a failed save and keeps the typed name', async () => {
    await enterText('Group name', 'Quiz night');
    await failNextWrite();
    await pressControls('Create group');

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Quiz night');
  });

  it('asks before discarding typed text', async () => {
    await enterText('Group name', 'Quiz');
    await pressControls('Close', 'Keep editing');

    expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Quiz');
  });
});

describeBackButton(() => {
  beforeEach(async () => {
    await launchWithGroup('home');
    await pressControls(/^Year 7 PE, /);
  });

  it('closes a sheet and stays on the screen', async () => {
    await pressControls('Add player');
    await pressBackButton();

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
    expect(getControl('Players 4')).toBeOnTheScreen();
  });

  it('asks before closing a sheet that holds typed text', async () => {
    await pressControls('Add player');
    await enterText('Name', 'Eve');
    await pressBackButton();

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('leaves the group without revisiting its tabs', async () => {
    await pressControls('Teams 0');
    await pressBackButton();

    expect(screen.getByRole('heading', { name: 'Groups' })).toBeOnTheScreen();
  });
});

describe('error screens', () => {
  it.each([
    ['/unknown/path', 'Out of bounds'],
    ['/groups/unknown-id/players', 'Group not found'],
  ])('leads from %s back to the groups', async (path, expectedTitle) => {
    await launchSignedIn(path);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();

    await pressControls('Go to groups');
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('recovers through the error boundary when the database fails to open', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await storeSession();
    services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    await launchApp();
    consoleError.mockRestore();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressControls('Try again');
    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });
});
