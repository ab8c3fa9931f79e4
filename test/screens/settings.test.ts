import { screen } from '@testing-library/react-native';

import { listGroups } from '@/lib/db/groups';
import { palettes } from '@/lib/theme/palettes';
import { buildServerGroup } from '@/test/logic/sync/builders';
import { backend, launchSignedIn, restartApp, services } from '@/test/support/app';
import { TWO_TEAMS, launchWithGroup } from '@/test/support/groups';
import { completeSignIn, getControl, pressControls, setOnline } from '@/test/support/interactions';

describe('preferences', () => {
  it('opens the Teams tab in the default view', async () => {
    await launchWithGroup('home', { teams: TWO_TEAMS });
    await pressControls('Settings', 'List', 'Back', /^Year 7 PE, /);

    expect(getControl('List')).toBeChecked();
  });

  it('syncs the default view', async () => {
    await launchSignedIn('/settings');
    await pressControls('List');

    expect(backend.pushedChanges).toMatchObject([{ entity: 'user', fields: { defaultView: 'list' } }]);
  });

  it('keeps the light appearance after a restart', async () => {
    await launchSignedIn('/settings');
    await pressControls('Light');
    await restartApp();

    expect(screen.getByText('No groups yet')).toHaveStyle({ color: palettes.light.text });
  });
});

describe('connected Classroom account', () => {
  beforeEach(async () => {
    await launchWithGroup('import/classroom');
    await pressControls('Connect account');
    await restartApp('/settings');
  });

  it('is disconnected and revoked from Settings', async () => {
    await pressControls('Disconnect Google Classroom');

    expect(screen.getByText('Not connected')).toBeOnTheScreen();
    expect(services.googleAuthorization.revokeToken).toHaveBeenCalledWith('google-refresh-token');
  });

  it('leaves no token on the device after sign-out', async () => {
    await pressControls('Sign out');

    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('sign-out', () => {
  async function launchWithPendingChange() {
    await launchWithGroup('players');
    await setOnline(false);
    await pressControls('Ada active');
    await restartApp('/settings');
    backend.pushedChanges = [];
  }

  it('ends the session and erases the local data when nothing is pending', async () => {
    const { database } = await launchWithGroup('home');
    await pressControls('Settings', 'Sign out');

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
    expect(backend.sessionTokens.size).toBe(0);
    expect(await listGroups(database)).toEqual([]);
  });

  it('deletes the cached rosters and exports', async () => {
    await launchSignedIn('/settings');
    await pressControls('Sign out');

    expect(services.deleteCachedFiles).toHaveBeenCalled();
  });

  it('pushes a pending change first', async () => {
    await launchWithPendingChange();
    backend.isReachable = true;
    await pressControls('Sign out');

    expect(backend.pushedChanges).toHaveLength(1);
    expect(getControl('Send code')).toBeOnTheScreen();
  });

  it('counts the changes that it cannot push', async () => {
    await launchWithPendingChange();
    await pressControls('Sign out');

    expect(screen.getByText(/^1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('keeps those changes for the next sign-in', async () => {
    await launchWithPendingChange();
    await pressControls('Sign out', 'Sign out');
    await setOnline(true);
    await completeSignIn();

    expect(backend.pushedChanges).toMatchObject([{ entity: 'player', fields: { active: false } }]);
  });
});

describe('account deletion', () => {
  it('deletes the account on the server and on the device after confirmation', async () => {
    const { database } = await launchWithGroup('home');
    await pressControls('Settings', 'Delete account', 'Delete account');

    expect(getControl('Send code')).toBeOnTheScreen();
    expect(backend.receivedRoutes).toContain('DELETE /account');
    expect(await listGroups(database)).toEqual([]);
  });

  it('keeps the local data when the server cannot be reached', async () => {
    const { database } = await launchWithGroup('home');
    await setOnline(false);
    await pressControls('Settings', 'Delete account', 'Delete account');

    expect(screen.getByText(/Your account wasn’t deleted/)).toBeOnTheScreen();
    expect(await listGroups(database)).toHaveLength(1);
  });
});

describe('recycle bin', () => {
  async function launchWithDeletedGroup() {
    await launchWithGroup('home', { teams: TWO_TEAMS, points: [5] });
    await pressControls('Options for Year 7 PE', 'Delete group', 'Settings', 'Recycle bin');
  }

  it('shows the deletion date and the days left', async () => {
    const group = buildServerGroup({
      deletedAt: new Date(2027, 0, 1, 9).toISOString(),
      purgeAt: new Date(2027, 0, 31, 9).toISOString(),
    });
    backend.pendingPages.push({ groups: [group] });
    await launchSignedIn('/settings/recycle-bin');

    expect(screen.getByText(/^Deleted 1 Jan/)).toBeOnTheScreen();
    expect(screen.getByText('22 days left')).toBeOnTheScreen();
  });

  it('restores a group with its players, teams and points', async () => {
    await launchWithDeletedGroup();
    await pressControls('Restore', 'Go to groups', /^Year 7 PE, /);

    expect(getControl(/^Red, 5 points.*Ada, Ben$/)).toBeOnTheScreen();
  });

  it('purges a group after confirmation', async () => {
    await launchWithDeletedGroup();
    await pressControls('Delete forever', 'Delete forever');

    expect(screen.getByText('The bin is empty')).toBeOnTheScreen();
    expect(backend.pushedChanges.at(-1)).toMatchObject({ entity: 'group', operation: 'purge' });
  });
});
