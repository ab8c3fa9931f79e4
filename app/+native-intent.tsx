import { OAUTH_REDIRECT_PATH } from '@/lib/services/googleAuthorization';

/** On Android, Google's redirect also arrives as a deep link. Returning null keeps the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(OAUTH_REDIRECT_PATH) ? null : path;
}
