import { screen } from '@testing-library/react-native';

import { backend } from '@/test/support/app';
import { failNextWrite, interceptNextWrite } from '@/test/support/failures';
import { TWO_TEAMS, launchWithGroup } from '@/test/support/groups';
import { enterText, getControl, listLabels, pressControls, pressRepeatedly } from '@/test/support/interactions';

function listAssignments() {
  return listLabels(/, (Red|Blue|Unassigned)$/);
}

describe('Teams tab', () => {
  it('offers to place an away player who is marked as here', async () => {
    await launchWithGroup('teams', { teams: [['Ada'], ['Ben', 'Cy']], inactivePlayers: ['Dee'] });

    await pressControls('List', /^Dee/, 'Mark as here', 'Add to teams');

    expect(listAssignments()).toContain('Dee, Red');
  });
  it.each([
    ['Badges', /^Red, .*Ada \(away\), Ben$/],
    ['Teams', 'Ada (away)'],
    ['List', 'Ada (away), Red'],
  ])('marks an inactive player in the %s view', async (viewName, expectedLabel) => {
    await launchWithGroup('teams', { teams: TWO_TEAMS, inactivePlayers: ['Ada'] });
    await pressControls(viewName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('adds one team after a double tap', async () => {
    await launchWithGroup('teams');
    await pressRepeatedly('Add team', 2);

    expect(getControl('Teams 1')).toBeOnTheScreen();
  });

  it('disables "Add team" at 100 teams, with the reason', async () => {
    await launchWithGroup('teams', { teams: Array.from({ length: 100 }, () => []) });

    expect(screen.getByLabelText('Add team')).toBeDisabled();
    expect(screen.getByText('A group can have up to 100 teams.')).toBeOnTheScreen();
  });
});

describe('assigning by hand', () => {
  beforeEach(async () => {
    await launchWithGroup('teams', { teams: [['Ada', 'Ben'], ['Cy']], rules: [['apart', 'Ben', 'Cy']] });
    await pressControls('List');
  });

  it('moves a chip with "Move to"', async () => {
    await pressControls('Teams', 'Ada', 'Move to', 'Blue', 'List');

    expect(listAssignments()).toEqual(['Ada, Blue', 'Ben, Red', 'Cy, Blue', 'Dee, Unassigned']);
  });

  it('exchanges two players with "Swap with"', async () => {
    await pressControls('Ada, Red', 'Swap with', 'Dee');

    expect(listAssignments()).toEqual(['Ada, Unassigned', 'Ben, Red', 'Cy, Blue', 'Dee, Red']);
  });

  it('allows a move that breaks a rule, with a notice', async () => {
    await pressControls('Ben, Red', 'Move to', 'Blue');

    expect(getControl('Ben, Blue')).toBeOnTheScreen();
    expect(screen.getByText(/This breaks a compatibility pair/)).toBeOnTheScreen();
  });

  it('adds a latecomer to the smaller team and moves nobody else', async () => {
    await pressControls('Add to teams');

    expect(listAssignments()).toEqual(['Ada, Red', 'Ben, Red', 'Cy, Blue', 'Dee, Blue']);
  });

  it('clears all assignments', async () => {
    await pressControls('Options for Year 7 PE', 'Clear all assignments');

    expect(listLabels(/, Unassigned$/)).toHaveLength(4);
  });
});

describe('points on a badge', () => {
  beforeEach(() => launchWithGroup('teams', { teams: TWO_TEAMS, points: [0, 3] }));

  it('marks only the leader', () => {
    expect(listLabels(/In the lead/)).toEqual([expect.stringMatching(/^Blue, 3 points/)]);
  });

  it('records twenty entries for twenty fast taps', async () => {
    backend.pushedChanges = [];
    await pressRepeatedly('Add a point to Red', 20);

    expect(getControl(/^Red, 20 points/)).toBeOnTheScreen();
    expect(backend.pushedChanges).toHaveLength(20);
  });

  it('shows a point before it is saved', async () => {
    await interceptNextWrite(() => new Promise(() => undefined));
    await pressControls('Add a point to Blue');

    expect(getControl(/^Blue, 4 points/)).toBeOnTheScreen();
  });

  it('reports a failed save and rolls the total back', async () => {
    await failNextWrite();
    await pressControls('Add a point to Blue');

    expect(screen.getByText(/That didn’t work/)).toBeOnTheScreen();
    expect(getControl(/^Blue, 3 points/)).toBeOnTheScreen();
  });

  it('resets the points, with Undo', async () => {
    await pressControls('Options for Year 7 PE', 'Reset points');
    expect(getControl(/^Blue, 0 points/)).toBeOnTheScreen();

    await pressControls('Undo');
    expect(getControl(/^Blue, 3 points/)).toBeOnTheScreen();
  });
});

describe('team detail', () => {
  beforeEach(async () => {
    await launchWithGroup('teams', { teams: TWO_TEAMS });
    await pressControls(/^Red, 0 points/);
  });

  it('changes the name and the colour', async () => {
    await pressControls('Edit team');
    await enterText('Team name', 'Lions');
    await pressControls('Purple', 'Save');

    expect(screen.getByRole('heading', { name: 'Lions' })).toBeOnTheScreen();
    expect(backend.pushedChanges.at(-1)?.fields).toEqual({ name: 'Lions', colour: '#C084FC' });
  });

  it('adds members', async () => {
    await pressControls('Add members', 'Cy', 'Add members');

    expect(screen.getByText('3 members')).toBeOnTheScreen();
  });

  it('unassigns the members of a deleted team', async () => {
    await pressControls('Edit team', 'Delete team');

    expect(screen.getByText('2 players have no team')).toBeOnTheScreen();
  });

  it('removes the newest history entry with "Undo last"', async () => {
    await pressRepeatedly('Add a point to Red', 3);
    await pressControls('Undo last');

    expect(listLabels(/, total /)).toEqual([expect.stringMatching(/total 2$/), expect.stringMatching(/total 1$/)]);
  });

  it('uses a reason for one entry only', async () => {
    await enterText('Reason for the next points (optional)', 'Relay');
    await pressControls('Add a point to Red', 'Add a point to Red');

    expect(listLabels(/Relay/)).toEqual([expect.stringMatching(/^\+1, Relay, .*total 1$/)]);
  });

  it('takes custom points away without a minus key', async () => {
    await pressControls('Custom points', 'Take away');
    await enterText('Points', '25');
    await pressControls('Take away points');

    expect(screen.getByLabelText(/^−25 points/)).toBeOnTheScreen();
  });

  it('adds custom points once after a double tap', async () => {
    await pressControls('Custom points');
    await enterText('Points', '5');
    await pressRepeatedly('Add points', 2);

    expect(screen.getByLabelText(/^5 points/)).toBeOnTheScreen();
  });

  it.each(['0', '1000'])('refuses %s custom points', async (amountText) => {
    await pressControls('Custom points');
    await enterText('Points', amountText);
    await pressControls('Add points');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 999.');
  });
});
