import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { backend, launchSignedIn, restartApp, services } from '@/test/support/app';
import { launchWithGroup } from '@/test/support/groups';
import { advanceTime, enterText, getControl, pressControls, setAppState } from '@/test/support/interactions';

async function submitDuration(minutes: number, seconds: number) {
  await enterText('Minutes', String(minutes));
  await enterText('Seconds', String(seconds));
  await pressControls('Done');
}

describe('10 s countdown', () => {
  beforeEach(async () => {
    await launchWithGroup('teams');
    await pressControls('Timer', /^Set time/);
    await submitDuration(0, 10);
    await pressControls('Start');
  });

  it('plays the end sound and flashes at zero', async () => {
    await advanceTime(9000);
    expect(services.sound.playSound).not.toHaveBeenCalled();

    await advanceTime(1000);
    expect(services.sound.playSound).toHaveBeenCalledWith('whistle', expect.any(Function));
    expect(screen.getByTestId('timer-flash')).toBeOnTheScreen();
  });

  it('plays the sound once on another screen', async () => {
    await pressControls('Close');
    await advanceTime(10_000);
    await pressControls(/^Open timer, 00:00/);
    await advanceTime(10_000);

    expect(services.sound.playSound).toHaveBeenCalledTimes(1);
  });

  it('is still running after the system has ended the app', async () => {
    await advanceTime(3000);
    await restartApp('/timer');

    expect(screen.getByText('00:07')).toBeOnTheScreen();
  });

  it('keeps running when a preset is saved for later', async () => {
    await pressControls('Add a preset');
    await submitDuration(2, 0);

    expect(getControl('Pause')).toBeOnTheScreen();
  });

  it('keeps counting in the background', async () => {
    await setAppState('background');
    await advanceTime(6000);
    await setAppState('active');

    expect(screen.getByText('00:04')).toBeOnTheScreen();
  });

  it('shows as finished and plays nothing after ending in the background', async () => {
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');

    expect(screen.getByText('Time’s up')).toBeOnTheScreen();
    expect(services.sound.playSound).not.toHaveBeenCalled();
  });

  it('does not count while paused', async () => {
    await advanceTime(3000);
    await pressControls('Pause');
    await advanceTime(60_000);
    await pressControls('Resume');

    expect(screen.getByText('00:07')).toBeOnTheScreen();
  });

  it('returns to the full time on Reset', async () => {
    await advanceTime(3000);
    await pressControls('Reset');

    expect(screen.getByText('00:10')).toBeOnTheScreen();
  });
});

describe('timer screen', () => {
  beforeEach(() => launchSignedIn('/timer'));

  it('keeps the screen awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('counts up as a stopwatch', async () => {
    await pressControls('Stopwatch', 'Start');
    await advanceTime(61_000);

    expect(screen.getByText('01:01')).toBeOnTheScreen();
  });

  it.each([
    [0, 0],
    [99, 1],
  ])('refuses %i min %i s', async (minutes, seconds) => {
    await pressControls(/^Set time/);
    await submitDuration(minutes, seconds);

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a time from 1 second to 99 minutes.');
  });

  it('syncs a saved preset with the chosen end sound', async () => {
    await pressControls(/^End sound/, 'Gong', 'Add a preset');
    await submitDuration(1, 30);

    expect(getControl('1:30')).toBeChecked();
    expect(backend.pushedChanges).toMatchObject([{ entity: 'preset', fields: { seconds: 90, endSoundId: 'gong' } }]);
  });

  it('deletes the selected preset', async () => {
    await pressControls('Add a preset');
    await submitDuration(1, 30);
    await pressControls('Delete this preset');

    expect(screen.queryByLabelText('1:30')).not.toBeOnTheScreen();
  });
});
