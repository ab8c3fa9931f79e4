import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { SPIN_DURATION_MS } from '@/lib/activity/spin';
import { buildServerPointEntry } from '@/test/logic/sync/builders';
import { launchSignedIn, services, system } from '@/test/support/app';
import { TWO_TEAMS, buildPlayerNames, launchWithGroup } from '@/test/support/groups';
import {
  advanceTime,
  dispatchEvent,
  getControl,
  listLabels,
  pressControls,
  receivePage,
  setAppState,
} from '@/test/support/interactions';

describe('pickers', () => {
  it.each([
    ['team', 'No teams to pick'],
    ['player', 'No players to pick'],
  ] as const)('says when there is no %s to pick', async (kind, expectedTitle) => {
    await launchWithGroup(`picker?kind=${kind}`, { players: ['Ada'], inactivePlayers: ['Ada'] });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows the result when the spin ends', async () => {
    await launchWithGroup('picker?kind=team', { teams: TWO_TEAMS });
    await pressControls('Pick');
    expect(screen.queryByLabelText(/^Picked: /)).not.toBeOnTheScreen();

    await advanceTime(SPIN_DURATION_MS);
    expect(screen.getByLabelText(/^Picked: (Red|Blue)$/)).toBeOnTheScreen();
  });

  it('mounts a bounded number of names for 5,000 candidates', async () => {
    await launchWithGroup('picker?kind=player', { players: buildPlayerNames(5000) });
    await pressControls('Pick');

    expect(screen.getAllByText(/^Player \d+$/, { includeHiddenElements: true }).length).toBeLessThan(50);
  });

  it('skips the spin under reduced motion', async () => {
    system.enableReducedMotion();
    await launchWithGroup('picker?kind=player');
    await pressControls('Pick');

    expect(screen.getByLabelText(/^Picked: /)).toBeOnTheScreen();
  });

  it('picks each player once while results are excluded', async () => {
    system.enableReducedMotion();
    await launchWithGroup('picker?kind=player', { players: ['Ada', 'Ben', 'Cy'] });
    await pressControls('Exclude from next picks', 'Pick', 'Pick again', 'Pick again');

    const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
    expect(announcements.sort()).toEqual(['Picked: Ada', 'Picked: Ben', 'Picked: Cy']);
  });
});

describe('picker with one candidate', () => {
  beforeEach(async () => {
    await launchWithGroup('picker?kind=player', { players: ['Ada', 'Ben'], inactivePlayers: ['Ben'] });
    await pressControls('Pick');
  });

  it('shows the result at once and announces it to screen readers', () => {
    expect(screen.getByLabelText('Picked: Ada')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Picked: Ada');
  });

  it('offers to start again when everyone has been picked', async () => {
    await pressControls('Exclude from next picks');
    expect(screen.getByText('Everyone has been picked')).toBeOnTheScreen();

    await pressControls('Start again');
    expect(screen.getByText('1 of 1 left')).toBeOnTheScreen();
  });
});

describe('soundboard', () => {
  beforeEach(async () => {
    await launchSignedIn('/soundboard');
    await pressControls('Applause');
  });

  it('plays and marks only the latest sound', async () => {
    await pressControls('Air horn');

    expect(services.sound.playSound).toHaveBeenLastCalledWith('airHorn', expect.any(Function));
    expect(listLabels(/, playing$/)).toEqual(['Air horn, playing']);
  });

  it('clears the mark when the sound ends', async () => {
    const [, onFinish] = services.sound.playSound.mock.calls[0];
    await dispatchEvent(onFinish);

    expect(listLabels(/, playing$/)).toEqual([]);
  });

  it('stops the sound on a second tap', async () => {
    await pressControls('Applause, playing');

    expect(services.sound.stopSound).toHaveBeenCalled();
  });

  it('stops the sound when the app enters the background', async () => {
    await setAppState('background');

    expect(services.sound.stopSound).toHaveBeenCalled();
  });
});

describe('scoreboard', () => {
  it('gives tied teams the same rank', async () => {
    await launchWithGroup('scoreboard', { teams: [['Ada'], ['Ben'], ['Cy']], points: [2, 5, 5] });

    expect(listLabels(/ points, /)).toEqual([
      'Blue, 5 points, joint 1st of 3',
      'Green, 5 points, joint 1st of 3',
      'Red, 2 points, 3rd of 3',
    ]);
  });

  it('shows points given on another device', async () => {
    const { teamIds } = await launchWithGroup('scoreboard', { teams: TWO_TEAMS });
    await receivePage({ pointEntries: [{ ...buildServerPointEntry(), teamId: teamIds[1], delta: 5 }] });

    expect(screen.getByLabelText('Blue, 5 points, 1st of 2')).toBeOnTheScreen();
  });

  it('shows the running timer', async () => {
    await launchWithGroup('teams', { teams: TWO_TEAMS });
    await pressControls('Timer', 'Start', 'Close', 'Scoreboard');
    await advanceTime(60_000);

    expect(getControl(/^Open timer, 04:00/)).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    await launchWithGroup('scoreboard');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('lists the players alphabetically under "Find your team"', async () => {
    await launchWithGroup('scoreboard', { players: ['Zed', 'Ada'], teams: [['Zed'], ['Ada']] });
    await pressControls('Find your team');

    expect(listLabels(/, (Red|Blue)$/)).toEqual(['Ada, Blue', 'Zed, Red']);
  });
});
