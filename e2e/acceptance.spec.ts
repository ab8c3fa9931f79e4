import { readFile } from 'node:fs/promises';

import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { expect, test } from './support/fixtures';
import { emptyGroup, hundredTeamGroup, lessonGroup, twoTeamGroup } from './support/groups';
import { buildNames, dealTeams, pullAccount } from './support/seed';

test('1: a new account starts empty, and a created group is listed with 0 players', async ({ device }) => {
  await device.signIn();
  await expect(device.getByRole('heading', 'No groups yet')).toBeVisible();

  await device.createGroup('Year 7 PE');

  await expect(device.getCard('Year 7 PE')).toContainText('0 players');
});

test('2: a CSV of 24 rows, one blank, adds 23 players and reports 1 skipped', async ({ device }) => {
  await device.openSeededGroup(emptyGroup);

  await device.pickRoster('acceptance_check_2.csv');
  await device.pressButton('Add 23 players');

  await expect(device.getByText('23 players added, 1 skipped')).toBeVisible();
  await expect(device.getByRole('tab', 'Players 23')).toBeVisible();
});

test('3: 23 players make teams of 6, 6, 6 and 5 whose strengths differ by at most 3', async ({
  device,
  server,
  email,
}) => {
  await device.openSeededGroup(emptyGroup);
  await device.pickRoster('acceptance_check_2.csv');
  await device.pressButton('Add 23 players');
  await device.selectTab('Teams');

  await device.pressButton('Generate');
  await device.fillField('Number of teams', '4');
  await expect(device.getByRole('switch', 'Balance strength')).toBeChecked();
  await device.pressButton('Apply');
  await expect(device.getByRole('tab', 'Teams 4')).toBeVisible();
  await device.waitUntilSynced();

  const teams = Object.values(groupBy((await pullAccount(server, email)).players, 'teamId'));
  const strengthSums = teams.map((members) => sumBy(members, 'strength'));
  expect(teams.map((members) => members.length).sort()).toEqual([5, 6, 6, 6]);
  expect(Math.max(...strengthSums) - Math.min(...strengthSums)).toBeLessThanOrEqual(3);
});

test('4: players with an apart rule are generated into different teams', async ({ device }) => {
  await device.openSeededGroup(twoTeamGroup);
  await device.selectTab('Players');
  await device.getCard('Compatibility').click();
  await device.pressButton('Add pair');
  await device.getByRole('checkbox', 'Ann').click();
  await device.getByRole('checkbox', 'Ben').click();
  await device.pressButton('Add 1 pair');
  await expect(device.getByRole('radiogroup', 'Ann and Ben')).toBeVisible();
  await device.pressButton('Back');
  await device.selectTab('Teams');

  await device.pressButton('Generate');
  await device.pressButton('Apply');

  await expect(device.getByRole('button', /^(Red|Blue), .*Ann/)).toBeVisible();
  await expect(device.getByRole('button', /^(Red|Blue), .*Ben/)).not.toContainText('Ann');
});

test('5: at 100 teams Add team is disabled, and generating 101 shows the limit', async ({ device }) => {
  await device.openSeededGroup(hundredTeamGroup);
  await expect(device.getByRole('button', 'Add team')).toBeDisabled();

  await device.pressButton('Generate');
  await device.fillField('Number of teams', '101');

  await expect(device.getByRole('alert')).toContainText('A group can have up to 100 teams.');
  await expect(device.getByRole('button', 'Apply')).toBeDisabled();
});

test('6: three points and an undo leave a total of 2 and 2 history entries', async ({ device }) => {
  await device.openSeededGroup(twoTeamGroup);
  await device.getCard('Red').click();
  await expect(device.getByRole('heading', 'History')).toBeVisible();

  await device.getByRole('button', 'Add a point to Red').click({ clickCount: 3 });
  await device.pressButton('Undo last');

  await expect(device.getByRole('status', /^2 points/)).toBeVisible();
  await expect(device.getByRole('group', /^\+1, /)).toHaveCount(2);
});

test('7: points given offline reach a second device within 10 s of reconnecting', async ({ device, otherDevice }) => {
  await device.openSeededGroup(twoTeamGroup);
  await device.getCard('Red').click();
  await otherDevice.signIn();
  await otherDevice.getCard(twoTeamGroup.name).click();
  await otherDevice.getCard('Red').click();

  await device.setOffline(true);
  await device.pressButton('Custom points');
  await device.fillField('Points', '5');
  await device.fillField('Reason (optional)', 'Relay');
  await device.pressButton('Add points');
  await expect(device.getByRole('button', /offline, 1 change waiting to sync/)).toBeVisible();
  await device.setOffline(false);

  await expect(otherDevice.getByRole('group', /^\+5, Relay, .* total 5$/)).toBeVisible({ timeout: 10_000 });
  await expect(otherDevice.getByRole('status', /^5 points/)).toBeVisible();
});

test('8: a chip dragged from Red to Blue shows under Blue in the Badges and List views', async ({ device }) => {
  await device.openSeededGroup(twoTeamGroup);
  await device.selectOption('Teams');

  await device.liftChip('Ann');
  await device.movePointerTo(device.getByRole('button', 'Eli'));
  await device.page.mouse.up();

  await device.selectOption('Badges');
  await expect(device.getCard('Blue')).toContainText('Ann, Dev, Eli, Fay');
  await device.selectOption('List');
  await expect(device.getByRole('button', 'Ann, Blue')).toBeVisible();
});

test('9: a group restored from the recycle bin has its players, teams and points', async ({ device }) => {
  await device.signIn(lessonGroup);
  await device.pressButton('Options for Year 7 PE');
  await device.pressButton('Delete group');
  await expect(device.getByRole('heading', 'No groups yet')).toBeVisible();

  await device.pressButton('Settings');
  await device.pressButton(/^Recycle bin/);
  await device.pressButton('Restore');
  await device.pressButton('Go to groups');

  await device.pressButton(/^Year 7 PE, 24 players, 4 teams/);
  await expect(device.getByRole('button', /^Blue, 15 points, In the lead, 6 players/)).toBeVisible();
});

test('10: denying the contacts permission shows an explanation and a link to the settings', async ({ device }) => {
  await device.openSeededGroup(emptyGroup);
  device.page.once('dialog', (permissionPrompt) => permissionPrompt.dismiss());

  await device.openImportSource('Contacts');

  await expect(device.getByText('Allow Team Maker to see your contacts in the system settings.')).toBeVisible();
  await expect(device.getByRole('button', 'Open settings')).toBeVisible();
});

test('11: a countdown of 10 s ends with its sound and a flash', async ({ device, page }) => {
  const playedSources = [];
  await page.exposeFunction('recordPlayback', (source) => playedSources.push(source));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => window.recordPlayback(this.src));
    };
  });
  await device.openSeededGroup(twoTeamGroup);
  await device.pressButton('Timer');
  await device.pressButton(/^Set time/);
  await device.fillField('Minutes', '0');
  await device.fillField('Seconds', '10');
  await device.pressButton('Done');

  await device.pressButton('Start');
  await expect(device.getByRole('timer')).toContainText(/00:0[345]/);
  expect(playedSources).toEqual([]);

  await expect(page.getByTestId('timer-flash')).toBeVisible();
  await expect.poll(() => playedSources).toEqual([expect.stringContaining('whistle')]);
});

test('12: exporting 3 teams shares a PDF with one section a team', async ({ device, context }) => {
  await device.openSeededGroup({ name: 'Quiz', teams: dealTeams(buildNames(9), 3) });

  await device.pressButton('Export');
  const download = await device.shareExport();

  // The stand-in shares the HTML that a phone's print engine turns into the PDF.
  expect(download.suggestedFilename()).toMatch(/^Quiz \d{4}-\d\d-\d\d\.pdf\.html$/);
  const printPage = await context.newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await expect(printPage.locator('section')).toHaveText([/Red/, /Blue/, /Green/]);
});
