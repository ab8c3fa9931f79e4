import { screen } from '@testing-library/react-native';

import { buildServerGroup, buildServerPointEntry } from '@/test/logic/sync/builders';
import { backend, commitCount, launchSignedIn } from '@/test/support/app';
import { buildErrorReply } from '@/test/support/fakeBackend';
import { TWO_TEAMS, launchWithGroup } from '@/test/support/groups';
import {
  POLL_INTERVAL_MS,
  advanceTime,
  getControl,
  pressControls,
  receivePage,
  setAppState,
  setOnline,
} from '@/test/support/interactions';

describe('first download', () => {
  it('shows progress instead of the empty state', async () => {
    const stalledPage = new Promise<never>(() => undefined);
    backend.pendingPages.push({ pointEntries: [buildServerPointEntry()], hasMore: true }, stalledPage);
    await launchSignedIn();

    expect(screen.getByText('Downloading your groups… 1 item so far')).toBeOnTheScreen();
    expect(screen.queryByText('No groups yet')).not.toBeOnTheScreen();
  });

  it('says when it is waiting for a connection', async () => {
    backend.isReachable = false;
    await launchSignedIn();

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });
});

describe('sync', () => {
  it('shows a group that another device created', async () => {
    await launchSignedIn();
    await receivePage({ groups: [buildServerGroup({ name: 'Quiz night' })] });

    expect(getControl(/^Quiz night, /)).toBeOnTheScreen();
  });

  it('renders nothing for an idle poll', async () => {
    await launchWithGroup('teams', { teams: TWO_TEAMS });
    const previousCommitCount = commitCount;
    backend.receivedRoutes = [];
    await advanceTime(POLL_INTERVAL_MS);

    expect(backend.receivedRoutes).toEqual(['GET /sync']);
    expect(commitCount).toBe(previousCommitCount);
  });

  it('polls only in the foreground', async () => {
    await launchSignedIn();
    await setAppState('background');
    backend.receivedRoutes = [];
    await advanceTime(3 * POLL_INTERVAL_MS);
    expect(backend.receivedRoutes).toEqual([]);

    await setAppState('active');
    expect(backend.receivedRoutes).toEqual(['GET /sync']);
  });

  it('counts offline edits until the network returns', async () => {
    await launchWithGroup('players');
    await setOnline(false);
    await pressControls('Ada active', 'Ben active');
    expect(getControl('Sync: You’re offline, 2 changes waiting to sync')).toBeOnTheScreen();

    await setOnline(true);
    expect(getControl('Sync: Everything is synced')).toBeOnTheScreen();
  });

  it('retries a failed sync with "Sync now"', async () => {
    backend.overrides.set('GET /sync', buildErrorReply(500, 'internalError'));
    await launchSignedIn();
    backend.overrides.clear();
    await pressControls('Sync: Sync failed', 'Sync now');

    expect(screen.getByRole('heading', { name: 'Everything is synced' })).toBeOnTheScreen();
  });

  it('names a group that was purged elsewhere while it had unsynced edits', async () => {
    const { groupId } = await launchWithGroup('players');
    await setOnline(false);
    await pressControls('Ada active');
    backend.pendingPages.push({ purgedGroupIds: [groupId] });
    await setOnline(true);

    expect(screen.getByText(/“Year 7 PE” was deleted forever/)).toBeOnTheScreen();
  });

  it('names the player whose change the server rejected', async () => {
    await launchWithGroup('players');
    backend.rejectsChanges = true;
    await pressControls('Ada active');

    expect(screen.getByText(/refused 1 change.*Please check: Ada/)).toBeOnTheScreen();
  });
});
