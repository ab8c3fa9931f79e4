import { AuthRequest, Prompt, TokenError, exchangeCodeAsync, refreshAsync, revokeAsync } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { GoogleAuthorization } from './types';

export const OAUTH_REDIRECT_PATH = '/oauthredirect';

const SCOPES = [
  'https://www.googleapis.com/auth/classroom.courses.readonly',
  'https://www.googleapis.com/auth/classroom.rosters.readonly',
];

const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
  revocationEndpoint: 'https://oauth2.googleapis.com/revoke',
};

/** The authorization code flow with PKCE, for the Google client of the current platform. */
export function createGoogleAuthorization(clientId: string): GoogleAuthorization {
  const applicationId = Platform.select({
    ios: Constants.expoConfig?.ios?.bundleIdentifier,
    android: Constants.expoConfig?.android?.package,
  });
  const redirectUri = `${applicationId}:${OAUTH_REDIRECT_PATH}`;

  return {
    async requestTokens() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: SCOPES,
        usePKCE: true,
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(ENDPOINTS);
      if (result.type === 'error') {
        if (result.params.error === 'access_denied') return 'scopeMissing';
        if (result.params.error === 'admin_policy_enforced') return 'blocked';
        throw new Error(`Google authorization failed with code ${result.error?.code}`);
      }
      if (result.type !== 'success') return 'cancelled';

      const extraParams = { code_verifier: request.codeVerifier ?? '' };
      const tokens = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code, extraParams },
        ENDPOINTS,
      );
      const grantedScopes = tokens.scope?.split(' ') ?? [];
      if (!SCOPES.every((scope) => grantedScopes.includes(scope))) return 'scopeMissing';
      return { accessToken: tokens.accessToken, refreshToken: tokens.refreshToken ?? null };
    },

    async refreshAccessToken(refreshToken) {
      try {
        return (await refreshAsync({ clientId, refreshToken }, ENDPOINTS)).accessToken;
      } catch (error) {
        if (error instanceof TokenError && error.code === 'invalid_grant') return null;
        throw error;
      }
    },

    async revokeToken(token) {
      await revokeAsync({ token }, ENDPOINTS);
    },
  };
}
