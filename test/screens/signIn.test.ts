import { screen } from '@testing-library/react-native';

import { EMAIL, backend, launchApp, restartApp, services } from '@/test/support/app';
import { buildErrorReply } from '@/test/support/fakeBackend';
import { launchWithGroup } from '@/test/support/groups';
import {
  POLL_INTERVAL_MS,
  advanceTime,
  completeSignIn,
  describeBackButton,
  enterText,
  getControl,
  pressBackButton,
  pressControls,
  pressRepeatedly,
  requestCode,
  setOnline,
} from '@/test/support/interactions';

describe('e-mail step', () => {
  beforeEach(() => launchApp());

  it('sends the code to the trimmed address', async () => {
    await requestCode(` ${EMAIL} `);

    expect(backend.mailer.recipients).toEqual([EMAIL]);
  });

  it('refuses a malformed address without a request', async () => {
    await requestCode('coach');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
    expect(backend.receivedRoutes).toEqual([]);
  });

  it('sends one code after a double tap', async () => {
    await enterText('E-mail address', EMAIL);
    await pressRepeatedly('Send code', 2);

    expect(backend.mailer.recipients).toHaveLength(1);
  });

  it.each([
    ['a short rate limit', buildErrorReply(429, 'rateLimited', { 'retry-after': '40' }), /Try again in a minute/],
    ['a long rate limit', buildErrorReply(429, 'rateLimited', { 'retry-after': '1790' }), /Try again in 30 minutes/],
    ['a server failure', buildErrorReply(503, 'mailUnavailable'), /The server had a problem/],
    ['a network failure', 'network' as const, /Can’t reach the server/],
  ])('explains %s', async (_description, outcome, expectedMessage) => {
    backend.overrides.set('POST /auth/request-code', outcome);
    await requestCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('times out after 15 s', async () => {
    backend.overrides.set('POST /auth/request-code', 'timeout');
    await requestCode();

    await advanceTime(14_500);
    expect(getControl('Send code')).toBeBusy();
    await advanceTime(500);
    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  });

  it('links to the privacy page', async () => {
    await pressControls('Privacy');

    expect(screen.getByRole('heading', { name: 'What is stored' })).toBeOnTheScreen();
  });
});

describe('code step', () => {
  beforeEach(async () => {
    await launchApp();
    await requestCode();
  });

  it('asks the system for the number pad and code autofill', () => {
    expect(screen.getByLabelText('6-digit code').props).toMatchObject({
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
    });
  });

  it.each([
    ['typed', (code: string) => code],
    ['pasted with a space', (code: string) => `${code.slice(0, 3)} ${code.slice(3)}`],
    ['pasted in a sentence', (code: string) => `For 10 minutes, your code is ${code}.`],
  ])('signs in as soon as the code is %s', async (_description, formatCode) => {
    await enterText('6-digit code', formatCode(backend.mailer.lastCode));

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('asks for the rest of an incomplete code', async () => {
    await enterText('6-digit code', '123');
    await pressControls('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  });

  it('refuses a wrong code', async () => {
    await enterText('6-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('refuses an expired code', async () => {
    await advanceTime(10 * 60_000);
    await enterText('6-digit code', backend.mailer.lastCode);

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('accepts a code pasted after a wrong one', async () => {
    await enterText('6-digit code', '000000');
    await enterText('6-digit code', `000000${backend.mailer.lastCode}`);

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
  });

  it('sends a new code on request', async () => {
    await pressControls('Send a new code');

    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
    expect(backend.mailer.recipients).toEqual([EMAIL, EMAIL]);
  });

  describeBackButton(() => {
    it('returns to the e-mail step', async () => {
      await pressBackButton();

      expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
    });
  });
});

describe('stored session', () => {
  it('is required for a deep link', async () => {
    await launchApp('/settings');

    expect(getControl('Send code')).toBeOnTheScreen();
  });

  it('opens the app offline', async () => {
    await launchWithGroup('home');
    await setOnline(false);
    await restartApp();

    expect(getControl(/^Year 7 PE, 4 players/)).toBeOnTheScreen();
  });

  it('is cleared from the keychain after a reinstall', async () => {
    await launchApp();
    await completeSignIn();
    services.preferenceStorage.items.clear();
    await restartApp();

    expect(getControl('Send code')).toBeOnTheScreen();
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('session refused with a 401', () => {
  beforeEach(async () => {
    await launchWithGroup('players');
    backend.sessionTokens.clear();
    backend.pushedChanges = [];
  });

  it('returns to Sign-in with the address filled in', async () => {
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });

  it('pushes the queued changes after the next sign-in', async () => {
    await pressControls('Ada active');
    await completeSignIn();

    expect(backend.pushedChanges).toMatchObject([{ entity: 'player', fields: { active: false } }]);
  });

  it('keeps the groups and the queue from another account', async () => {
    await pressControls('Ada active');
    await completeSignIn('other@example.com');

    expect(screen.getByText('No groups yet')).toBeOnTheScreen();
    expect(backend.pushedChanges).toEqual([]);
  });
});
