import { expect, test } from './support/fixtures';
import { twoTeamGroup } from './support/groups';

test('a rename made offline reaches a second device within 10 s of reconnecting', async ({ device, otherDevice }) => {
  await device.signIn(twoTeamGroup);
  await otherDevice.signIn();
  await device.setOffline(true);
  await device.pressButton(/^Options for/);
  await device.pressButton('Rename');
  await device.fillField('Group name', 'Friday futsal');
  await device.pressButton('Save');
  await expect(device.getByRole('button', /offline, 1 change waiting to sync/)).toBeVisible();

  await device.setOffline(false);

  await expect(otherDevice.getCard('Friday futsal')).toBeVisible({ timeout: 10_000 });
});

test('an edit survives a restart while the server is unreachable', async ({ device, page, server }) => {
  await device.signIn();
  await page.route(`${server.url}/**`, (route) => route.abort());
  await device.createGroup('Chess club');
  await expect(device.getCard('Chess club')).toBeVisible();

  await page.reload();

  await expect(device.getCard('Chess club')).toBeVisible();
  await expect(device.getByRole('button', /1 change waiting to sync/)).toBeVisible();
});

test('a point given on the phone reorders the scoreboard on the tablet', async ({ device, otherDevice }) => {
  await device.openSeededGroup(twoTeamGroup);
  await otherDevice.signIn();
  await otherDevice.getCard(twoTeamGroup.name).click();
  await otherDevice.pressButton('Scoreboard');

  await device.pressButton('Add a point to Blue');

  await expect(otherDevice.getByRole('group').first()).toHaveAccessibleName('Blue, 1 point, 1st of 2');
});

test('a device with unsynced edits to a purged group is told its name', async ({ device, otherDevice }) => {
  await device.openSeededGroup(twoTeamGroup);
  await device.setOffline(true);
  await device.pressButton('Add a point to Red');
  await otherDevice.signIn();
  await otherDevice.purgeOnlyGroup();

  await device.setOffline(false);

  await expect(device.getByRole('dialog')).toContainText('“Thursday five-a-side” was deleted forever');
});

test('changes pending at sign-out sync after the next sign-in', async ({ device, otherDevice }) => {
  await device.signIn();
  await device.setOffline(true);
  await device.createGroup('Chess club');
  await device.pressButton('Settings');
  await device.pressButton('Sign out');
  await device.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(device.getByRole('button', 'Send code')).toBeVisible();

  await device.setOffline(false);
  await device.submitSignInForm();

  await otherDevice.signIn();
  await expect(otherDevice.getCard('Chess club')).toBeVisible();
});

test('a deleted account starts empty when its address signs in again', async ({ device }) => {
  await device.signIn(twoTeamGroup);
  await device.pressButton('Settings');
  await device.pressButton('Delete account');
  await device.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await device.submitSignInForm();

  await expect(device.getByRole('heading', 'No groups yet')).toBeVisible();
});
