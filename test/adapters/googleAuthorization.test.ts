import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';

import { redirectSystemPath } from '@/app/+native-intent';
import appConfig from '@/app.json';
import { createGoogleAuthorization } from '@/lib/services/googleAuthorization';

// expo-auth-session itself runs. Only the browser, hashing and `fetch` are replaced.
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('@/app.json').expo }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes: Uint8Array) => bytes,
  digestStringAsync: async (_algorithm: string, text: string) => `digest-of-${text}`,
}));

const COURSES_SCOPE = 'https://www.googleapis.com/auth/classroom.courses.readonly';
const BOTH_SCOPES = `${COURSES_SCOPE} https://www.googleapis.com/auth/classroom.rosters.readonly`;
const REDIRECT_URI = 'app.teammaker:/oauthredirect';

const authorization = createGoogleAuthorization('client-id');
const fetchMock = jest.fn();
const promptMock = jest.spyOn(AuthRequest.prototype, 'promptAsync');
let consentUrl: URL;

function mockConsentRedirect(query: string) {
  promptMock.mockImplementation(async function (this: AuthRequest, endpoints): Promise<AuthSessionResult> {
    consentUrl = new URL(await this.makeAuthUrlAsync(endpoints));
    return this.parseReturnUrl(`${this.redirectUri}?state=${this.state}&${query}`);
  });
}

function mockTokenResponse(body: object) {
  fetchMock.mockResolvedValue({ headers: new Map(), json: async () => body, text: async () => '' });
}

function getPostedForm() {
  const [url, { body }] = fetchMock.mock.lastCall;
  return { url, ...Object.fromEntries(new URLSearchParams(body)) } as Record<string, string>;
}

beforeEach(() => {
  globalThis.fetch = fetchMock.mockClear();
  mockConsentRedirect('code=authorization-code');
  mockTokenResponse({ access_token: 'access', refresh_token: 'refresh', scope: BOTH_SCOPES });
});

describe('requestTokens', () => {
  it('asks for a code with PKCE and the two read-only scopes', async () => {
    await authorization.requestTokens();

    expect(consentUrl.origin + consentUrl.pathname).toBe('https://accounts.google.com/o/oauth2/v2/auth');
    expect(Object.fromEntries(consentUrl.searchParams)).toMatchObject({
      client_id: 'client-id',
      redirect_uri: REDIRECT_URI,
      response_type: 'code',
      code_challenge_method: 'S256',
      prompt: 'select_account',
      scope: BOTH_SCOPES,
    });
  });

  it('exchanges the code with the verifier of the challenge and no secret', async () => {
    await authorization.requestTokens();

    expect(getPostedForm()).toEqual({
      url: 'https://oauth2.googleapis.com/token',
      grant_type: 'authorization_code',
      client_id: 'client-id',
      redirect_uri: REDIRECT_URI,
      code: 'authorization-code',
      code_verifier: consentUrl.searchParams.get('code_challenge')?.replace('digest-of-', ''),
    });
  });

  it('resolves with both tokens', async () => {
    expect(await authorization.requestTokens()).toEqual({ accessToken: 'access', refreshToken: 'refresh' });
  });

  it('reports a scope that the user unticked', async () => {
    mockTokenResponse({ access_token: 'access', scope: COURSES_SCOPE });

    expect(await authorization.requestTokens()).toBe('scopeMissing');
  });

  it.each([
    ['access_denied', 'scopeMissing'],
    ['admin_policy_enforced', 'blocked'],
  ])('reports the error %s as %s', async (errorCode, expectedResult) => {
    mockConsentRedirect(`error=${errorCode}`);

    expect(await authorization.requestTokens()).toBe(expectedResult);
  });

  it('rejects with the code of any other error', async () => {
    mockConsentRedirect('error=server_error');

    await expect(authorization.requestTokens()).rejects.toThrow('server_error');
  });

  it.each(['cancel', 'dismiss'] as const)('reports the browser result %s as cancelled', async (type) => {
    promptMock.mockResolvedValue({ type });

    expect(await authorization.requestTokens()).toBe('cancelled');
  });
});

describe('refreshAccessToken', () => {
  it('exchanges the refresh token for an access token', async () => {
    expect(await authorization.refreshAccessToken('refresh')).toBe('access');
    expect(getPostedForm()).toEqual({
      url: 'https://oauth2.googleapis.com/token',
      grant_type: 'refresh_token',
      client_id: 'client-id',
      refresh_token: 'refresh',
    });
  });

  it('resolves with null for a revoked grant', async () => {
    mockTokenResponse({ error: 'invalid_grant' });

    expect(await authorization.refreshAccessToken('refresh')).toBeNull();
  });

  it('rejects on a network failure', async () => {
    fetchMock.mockRejectedValue(new TypeError('Network request failed'));

    await expect(authorization.refreshAccessToken('refresh')).rejects.toThrow('Network request failed');
  });
});

it('posts the token to the revocation endpoint', async () => {
  await authorization.revokeToken('refresh');

  expect(getPostedForm()).toEqual({ url: 'https://oauth2.googleapis.com/revoke', token: 'refresh' });
});

describe('redirect URI', () => {
  it('has a scheme that the app registers', () => {
    expect(appConfig.expo.scheme).toContain(REDIRECT_URI.split(':')[0]);
  });

  it.each([
    [`${REDIRECT_URI}?code=1`, null],
    ['teammaker://timer', 'teammaker://timer'],
  ])('routes the deep link %s to %s', (path, expectedPath) => {
    expect(redirectSystemPath({ path })).toBe(expectedPath);
  });
});
