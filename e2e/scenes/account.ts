import type { SceneSequence } from './types';
import { expect } from '../support/fixtures';
import { edgeCaseGroup, lessonGroup, twoTeamGroup } from '../support/groups';

function buildErrorReply(status, code) {
  return { status, json: { error: { code, message: code } }, headers: { 'access-control-allow-origin': '*' } };
}

export const accountScenes: Record<string, SceneSequence> = {
  async signIn(device, inspectScene) {
    const { page } = device;
    await device.signInWithSystemTheme(lessonGroup);
    await device.pressButton('Settings');
    await device.pressButton('Sign out');
    await expect(device.getByRole('button', 'Send code')).toBeVisible();
    await inspectScene('email');
    await device.fillField('E-mail address', 'coach');
    await device.pressButton('Send code');
    await inspectScene('email-invalid');
    const code = await device.requestCode();
    await inspectScene('code');
    await device.fillField('6-digit code', code === '111111' ? '222222' : '111111');
    await expect(device.getByRole('alert')).toBeVisible();
    await inspectScene('code-wrong');

    const heldRequest = new Promise((resolve) => void page.route('**/sync*', resolve, { times: 1 }));
    await device.fillField('6-digit code', code);
    const route = await heldRequest;
    await inspectScene('first-download');
    await device.setOffline(true);
    await route.abort();
    await inspectScene('first-download-offline');
    await page.route('**/sync*', (route) => route.fulfill(buildErrorReply(401, 'unauthorized')));
    await device.setOffline(false);
    await expect(device.getByRole('button', 'Send code')).toBeVisible();
    await inspectScene('session-expired');
  },

  async sync(device, inspectScene) {
    await device.signInWithSystemTheme(lessonGroup);
    await device.pressButton(/^Sync:/);
    await inspectScene('synced');
    await device.pressButton('Close');
    await device.setOffline(true);
    await device.createGroup('Chess club');
    await device.pressButton(/^Sync:/);
    await inspectScene('offline');
    await device.page.route('**/sync*', (route) => route.fulfill(buildErrorReply(503, 'databaseUnavailable')));
    await device.setOffline(false);
    await device.pressButton('Sync now');
    await inspectScene('failed');
    await device.pressButton('Close');
    await device.pressButton('Settings');
    await device.pressButton('Sign out');
    await inspectScene('sign-out-pending');
  },

  async settings(device, inspectScene) {
    await device.signInWithSystemTheme({ ...edgeCaseGroup, isDeleted: true }, { ...twoTeamGroup, isDeleted: true });
    await device.pressButton('Settings');
    await inspectScene('main');
    await device.pressButton('Delete account');
    await inspectScene('delete-account');
    await device.pressButton('Cancel');
    await device.pressButton('Privacy');
    await inspectScene('privacy');
    await device.pressButton('Back');
    await device.pressButton(/^Recycle bin/);
    await inspectScene('recycle-bin');
    await device.getByRole('button', 'Restore').first().click();
    await device.pressButton('Dismiss');
    await device.pressButton('Delete forever');
    await inspectScene('delete-forever');
    await device.pressButton('Delete forever');
    await inspectScene('recycle-bin-empty');
    await device.page.goto('/nowhere');
    await expect(device.getByRole('button', 'Go to groups')).toBeVisible();
    await inspectScene('not-found');
    await device.page.goto('/groups/unknown/players');
    await expect(device.getByRole('button', 'Go to groups')).toBeVisible();
    await inspectScene('group-not-found');
  },
};
