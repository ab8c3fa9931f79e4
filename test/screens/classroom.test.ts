import { screen } from '@testing-library/react-native';

import { backend, launchApp, services, storeSession } from '@/test/support/app';
import { buildErrorReply } from '@/test/support/fakeBackend';
import { insertGroup, launchWithGroup } from '@/test/support/groups';
import {
  describeBackButton,
  getControl,
  listLabels,
  pressBackButton,
  pressControls,
  setOnline,
} from '@/test/support/interactions';

describe('Classroom source', () => {
  it('is disabled in a build without a client id', async () => {
    const { groupId } = await insertGroup(await storeSession());
    await launchApp(`/groups/${groupId}/import`, { googleAuthorization: null });

    expect(getControl('Google Classroom')).toBeDisabled();
    expect(screen.getByText('Not available in this version of the app')).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await launchWithGroup('import');
    await setOnline(false);

    expect(getControl('Google Classroom')).toBeDisabled();
    expect(screen.getByText('Needs an internet connection')).toBeOnTheScreen();
  });
});

describe('Classroom import', () => {
  beforeEach(() => launchWithGroup('import/classroom', { players: [] }));

  it('adds all the students of a course', async () => {
    await pressControls('Connect account', 'Drama', 'Select all', 'Add 2 players');

    expect(listLabels(/ active$/)).toEqual(['Mia active', 'Noah active']);
  });

  it('skips an imported student whose name has since changed', async () => {
    await pressControls('Connect account', 'Drama', 'Mia', 'Add 1 player');
    backend.students[0].name = 'Mia Rose';
    await pressControls('Import', 'Google Classroom', 'Drama', 'Select all', 'Add 1 player');

    expect(screen.getByText('1 player added, 1 skipped')).toBeOnTheScreen();
  });

  it('lists the last used course first', async () => {
    await pressControls('Connect account', 'Drama', 'Back');

    expect(listLabels(/^(Biology|Drama)/)).toEqual(['Drama, Last used', 'Biology']);
  });

  it('says when there are no courses', async () => {
    backend.courses = [];
    await pressControls('Connect account');

    expect(screen.getByText('No courses found')).toBeOnTheScreen();
  });

  it('says when a course has no students', async () => {
    await pressControls('Connect account', 'Biology');

    expect(screen.getByText('No students found')).toBeOnTheScreen();
  });

  it('refreshes an expired access token', async () => {
    services.googleAuthorization.requestTokens.mockResolvedValue({ accessToken: 'expired', refreshToken: 'valid' });
    await pressControls('Connect account');

    expect(getControl('Drama')).toBeOnTheScreen();
  });

  it('returns to the connect prompt when one refresh does not help', async () => {
    backend.overrides.set('GET /classroom/courses', buildErrorReply(403, 'classroomTokenInvalid'));
    await pressControls('Connect account');

    expect(services.googleAuthorization.refreshAccessToken).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Connect Google Classroom')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Connect Google Classroom'],
    ['scopeMissing', 'Permission needed'],
  ] as const)('answers the consent result %s with "%s"', async (result, expectedTitle) => {
    services.googleAuthorization.requestTokens.mockResolvedValue(result);
    await pressControls('Connect account');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it.each([
    ['Blocked by your school', buildErrorReply(403, 'classroomBlocked')],
    ['Google is busy', buildErrorReply(429, 'classroomRateLimited')],
    ['You’re offline', 'network' as const],
  ])('explains a failed request with "%s"', async (expectedTitle, outcome) => {
    backend.overrides.set('GET /classroom/courses', outcome);
    await pressControls('Connect account');

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    backend.overrides.set('GET /classroom/courses', buildErrorReply(502, 'classroomUnavailable'));
    await pressControls('Connect account');
    backend.overrides.clear();
    await pressControls('Try again');

    expect(getControl('Drama')).toBeOnTheScreen();
  });

  describeBackButton(() => {
    it('returns from the students to the courses', async () => {
      await pressControls('Connect account', 'Drama');
      await pressBackButton();

      expect(screen.getByText('Choose a course')).toBeOnTheScreen();
    });
  });
});
