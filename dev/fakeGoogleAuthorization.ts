import type { GoogleAuthorization } from '@/lib/services/types';

/** Grants, without a prompt, an access token that selects an account of the dev server's fake Classroom. */
export function createFakeGoogleAuthorization(getAccountToken?: () => string | null): GoogleAuthorization {
  const getAccessToken = (): string => getAccountToken?.() ?? 'dev-teacher';
  return {
    requestTokens: async () => ({ accessToken: getAccessToken(), refreshToken: 'dev-refresh-token' }),
    refreshAccessToken: async () => getAccessToken(),
    revokeToken: async () => undefined,
  };
}
