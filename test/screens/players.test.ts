import { screen } from '@testing-library/react-native';

import { buildPlayerDraft } from '@/test/logic/db/builders';
import { restartApp } from '@/test/support/app';
import { launchWithGroup } from '@/test/support/groups';
import { enterText, getControl, listLabels, pressControls, pressRepeatedly } from '@/test/support/interactions';

describe('Players tab', () => {
  it('shows an empty state', async () => {
    await launchWithGroup('players', { players: [] });

    expect(screen.getByText('No players yet')).toBeOnTheScreen();
  });

  it('searches without regard to case or accents', async () => {
    await launchWithGroup('players', { players: ['Ada', 'Zoë'] });
    await enterText('Search players', 'ZOE');

    expect(listLabels(/ active$/)).toEqual(['Zoë active']);
  });

  it('switches a player off', async () => {
    await launchWithGroup('players');
    await pressControls('Ada active');

    expect(getControl('Ada active')).not.toBeChecked();
    expect(screen.getByText('3 of 4 active')).toBeOnTheScreen();
  });

  it('activates all players', async () => {
    await launchWithGroup('players', { inactivePlayers: ['Ada', 'Ben'] });
    await pressControls('Activate all');

    expect(screen.getByText('4 of 4 active')).toBeOnTheScreen();
  });

  it('keeps gender and strength hidden after a restart', async () => {
    const { path } = await launchWithGroup('players', { players: [buildPlayerDraft('Ada', { gender: 'female' })] });
    await pressControls('Hide gender and strength');
    await restartApp(path);

    expect(listLabels(/^Edit Ada/)).toEqual(['Edit Ada']);
    expect(screen.queryByText('Female')).not.toBeOnTheScreen();
  });
});

describe('player form', () => {
  beforeEach(() => launchWithGroup('players', { rules: [['apart', 'Ada', 'Ben']] }));

  it('stays open and empty for the next name', async () => {
    await pressControls('Add player');
    await enterText('Name', 'Eve');
    await pressControls('Add');

    expect(screen.getByText('Eve added')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('adds one player after a double tap', async () => {
    await pressControls('Add player');
    await enterText('Name', 'Eve');
    await pressRepeatedly('Add', 2);
    await pressControls('Close');

    expect(getControl('Players 5')).toBeOnTheScreen();
  });

  it('edits the name, gender and strength', async () => {
    await pressControls(/^Edit Ada/);
    await enterText('Name', 'Adele');
    await pressControls('Female', '5', 'Save');

    expect(getControl('Edit Adele, Female, Strength 5 of 5')).toBeOnTheScreen();
  });

  it('deletes the player and their pairs, with Undo', async () => {
    await pressControls(/^Edit Ada/, 'Delete');
    expect(listLabels(/^(Players|Compatibility)/)).toEqual(['Players 3', 'Compatibility, 0 pairs']);

    await pressControls('Undo');
    expect(listLabels(/^(Players|Compatibility)/)).toEqual(['Players 4', 'Compatibility, 1 pair']);
  });
});

describe('compatibility', () => {
  it('needs two players in the group', async () => {
    await launchWithGroup('rules', { players: ['Ada'] });

    expect(getControl('Add pair')).toBeDisabled();
    expect(screen.getByText(/A pair needs two players/)).toBeOnTheScreen();
  });

  it('adds every pair among three players', async () => {
    await launchWithGroup('rules');
    await pressControls('Add pair', 'Ada', 'Ben', 'Cy', 'Add 3 pairs');

    expect(listLabels(/^Remove /)).toEqual(['Remove Ada and Ben', 'Remove Ada and Cy', 'Remove Ben and Cy']);
  });

  it('flags a pair that contradicts a chain of others', async () => {
    await launchWithGroup('rules', {
      rules: [
        ['together', 'Ada', 'Ben'],
        ['together', 'Ben', 'Cy'],
      ],
    });
    await pressControls('Add pair', 'Ada', 'Cy', 'Add 1 pair');

    expect(screen.getByText(/^Ada and Cy are to be kept apart, but/)).toBeOnTheScreen();
  });

  it('switches a pair from apart to together', async () => {
    await launchWithGroup('rules', { rules: [['apart', 'Ada', 'Ben']] });
    await pressControls('Keep together');

    expect(getControl('Keep together')).toBeChecked();
  });

  it('removes a pair', async () => {
    await launchWithGroup('rules', { rules: [['apart', 'Ada', 'Ben']] });
    await pressControls('Remove Ada and Ben');

    expect(screen.getByText('No pairs yet')).toBeOnTheScreen();
  });
});
