import { screen } from '@testing-library/react-native';

import { listPlayers } from '@/lib/db/players';
import { addPoints } from '@/lib/db/pointEntries';
import { backend, restartApp } from '@/test/support/app';
import { TWO_TEAMS, buildPlayerNames, launchWithGroup } from '@/test/support/groups';
import {
  advanceTime,
  enterText,
  getControl,
  listLabels,
  pressControls,
  pressRepeatedly,
  receivePage,
} from '@/test/support/interactions';

function listPreviewedTeams() {
  return screen.getAllByText(/^Player \d+, /).map(({ props }) => props.children);
}

describe('team count', () => {
  it('shows the sizes for a typed number of teams', async () => {
    await launchWithGroup('generate', { players: buildPlayerNames(23) });
    await enterText('Number of teams', '5');

    expect(screen.getByText('3 teams of 5, 2 teams of 4')).toBeOnTheScreen();
  });

  it('shows the sizes for a number of players per team', async () => {
    await launchWithGroup('generate', { players: buildPlayerNames(11) });
    await pressControls('Players per team', 'Fewer');

    expect(screen.getByText('2 teams of 4, 1 team of 3')).toBeOnTheScreen();
  });

  it.each([
    ['101', 'A group can have up to 100 teams.'],
    ['5', 'There can’t be more teams than active players (4).'],
    ['0', 'Enter a number of 1 or more.'],
  ])('blocks "%s" teams for four players', async (teamCountText, expectedMessage) => {
    await launchWithGroup('generate');
    await enterText('Number of teams', teamCountText);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getControl('Apply')).toBeDisabled();
  });

  it('keeps the last number when the field is left empty', async () => {
    const { path } = await launchWithGroup('generate');
    await enterText('Number of teams', '');
    await restartApp(path);

    expect(screen.getByLabelText('Number of teams')).toHaveDisplayValue('2');
  });

  it('is remembered with the criteria after a restart', async () => {
    const { path } = await launchWithGroup('generate');
    await pressControls('More', 'Balance gender');
    await restartApp(path);

    expect(screen.getByLabelText('Number of teams')).toHaveDisplayValue('3');
    expect(getControl('Balance gender')).not.toBeChecked();
  });
});

describe('preview', () => {
  it('changes on Shuffle', async () => {
    await launchWithGroup('generate', { players: buildPlayerNames(24) });
    const previousTeams = listPreviewedTeams();
    await pressControls('Shuffle');

    expect(listPreviewedTeams()).not.toEqual(previousTeams);
  });

  it('stays the same when a sync replaces the player rows', async () => {
    const { database, groupId } = await launchWithGroup('generate', { players: buildPlayerNames(24) });
    const previousTeams = listPreviewedTeams();
    const players = await listPlayers(database, groupId);
    await receivePage({ players: players.map((player) => ({ ...player, updatedAt: new Date().toISOString() })) });

    expect(listPreviewedTeams()).toEqual(previousTeams);
  });

  it('is computed behind a spinner for a large group', async () => {
    await launchWithGroup('generate', { players: buildPlayerNames(150) });
    await enterText('Number of teams', '2');
    expect(screen.getByText('Making teams…')).toBeOnTheScreen();

    await advanceTime(250);
    expect(listPreviewedTeams()).toHaveLength(2);
  });

  it('says which criteria are met', async () => {
    await launchWithGroup('generate', { rules: [['apart', 'Ada', 'Ben']] });

    expect(listLabels(/: met$/)).toEqual(['1 of 1 pair: met', 'Gender: met', 'Strength gap 0: met']);
  });

  it('leaves out a player who is marked away', async () => {
    await launchWithGroup('generate');
    await pressControls(/4 of 4 playing/, 'Ada', 'Done');

    expect(getControl(/3 of 4 playing/)).toBeOnTheScreen();
    expect(screen.queryByText(/Ada/)).not.toBeOnTheScreen();
  });

  it('counts the current line-up when it mixes up team-mates', async () => {
    await launchWithGroup('generate', { teams: [['Ada', 'Ben', 'Cy'], ['Dee']] });
    await pressControls('Mix up team-mates');

    expect(screen.getByText('1 repeated pair')).toBeOnTheScreen();
  });
});

describe('three together pairs in two teams', () => {
  beforeEach(() =>
    launchWithGroup('generate', {
      players: ['Ada', 'Ben', 'Cy', 'Dee', 'Eve', 'Fay'],
      rules: [
        ['together', 'Ada', 'Ben'],
        ['together', 'Cy', 'Dee'],
        ['together', 'Eve', 'Fay'],
      ],
    }),
  );

  it('counts the split pair, and names it only on request', async () => {
    const pairNames = /^(Ada and Ben|Cy and Dee|Eve and Fay)$/;
    expect(screen.getByText('1 pair could not be kept.')).toBeOnTheScreen();
    expect(screen.queryByText(pairNames)).not.toBeOnTheScreen();

    await pressControls('Show pairs');
    expect(screen.getByText(pairNames)).toBeOnTheScreen();
  });

  it('allows uneven sizes after "Keep them together"', async () => {
    await pressControls('Keep them together');

    expect(screen.getByText('1 team of 4, 1 team of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 of 3 pairs: met')).toBeOnTheScreen();
  });
});

describe('Apply', () => {
  it('reaches the Teams tab in two taps from the list of groups', async () => {
    await launchWithGroup('home');
    await pressControls('Make teams for Year 7 PE', 'Apply');

    expect(getControl('Teams 2')).toBeSelected();
  });

  it('saves the teams that the preview showed', async () => {
    await launchWithGroup('generate', { players: buildPlayerNames(24) });
    const previewedTeams = listPreviewedTeams();
    await pressControls('Apply');

    expect(listLabels(/, 6 players, /)).toEqual(previewedTeams.map((names) => expect.stringContaining(names)));
  });

  it('commits one line-up after a double tap', async () => {
    await launchWithGroup('generate');
    backend.pushedChanges = [];
    await pressRepeatedly('Apply', 2);

    expect(backend.pushedChanges.filter(({ entity }) => entity === 'player')).toHaveLength(4);
  });

  it('keeps points when the name style renames a team', async () => {
    await launchWithGroup('generate', { teams: TWO_TEAMS, points: [5] });
    await pressControls('Numbers', 'Apply');

    expect(getControl(/^Team 1, 5 points/)).toBeOnTheScreen();
  });
});

describe('Apply that removes a team with points', () => {
  beforeEach(async () => {
    await launchWithGroup('generate', { teams: TWO_TEAMS, points: [0, 7] });
    await pressControls('Fewer', 'Apply');
  });

  it('names the team first', () => {
    expect(screen.getByText(/will be removed: Blue \(7 points\)/)).toBeOnTheScreen();
  });

  it('restores the team, its points and its members on Undo', async () => {
    await pressControls('Remove and apply');
    expect(getControl('Teams 1')).toBeOnTheScreen();

    await pressControls('Undo');
    expect(getControl(/^Blue, 7 points.*Cy, Dee$/)).toBeOnTheScreen();
  });
});

it('asks before removing a team whose entries add up to 0', async () => {
  const { database, teamIds, path } = await launchWithGroup('generate', { teams: TWO_TEAMS, points: [0, 1] });
  await addPoints(database, teamIds[1], -1, null);
  await restartApp(path);

  await pressControls('Fewer', 'Apply');

  expect(screen.getByText(/will be removed: Blue \(0 points\)/)).toBeOnTheScreen();
});
