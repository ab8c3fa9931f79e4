import { getDefaultTeamName } from '@/lib/teams/teamDefaults';

import { expect, test } from './support/fixtures';
import { hundredTeamGroup, twoTeamGroup } from './support/groups';
import { buildNames } from './support/seed';

async function openBoard(device, group) {
  await device.openSeededGroup(group);
  await device.selectOption('Teams');
  await expect(device.getByRole('button', /^Red, \d+ players?$/)).toBeVisible();
}

/** Scrolls the board and returns the name of the chip that is then nearest the middle of the left column. */
async function scrollToChip(device, distance) {
  await device.page.mouse.move(100, 420);
  await device.page.mouse.wheel(0, distance);
  await expect(device.getCard('Red')).not.toBeInViewport();
  const chipName = await device.page.waitForFunction(() =>
    [420, 445, 470, 495]
      .map((y) => document.elementFromPoint(100, y).closest('button')?.ariaLabel)
      .find((label) => label && !label.includes(',')),
  );
  return chipName.jsonValue();
}

test('a chip dropped on the action bar becomes unassigned', async ({ device, page }) => {
  await openBoard(device, twoTeamGroup);

  await device.liftChip('Ann');
  await device.movePointerTo(device.getByRole('button', 'Generate'));
  await page.mouse.up();

  await expect(device.getByRole('heading', 'Unassigned, 1 player')).toBeVisible();
});

test('a chip dropped outside every team returns to its own', async ({ device, page }) => {
  await openBoard(device, twoTeamGroup);

  await device.liftChip('Ann');
  await device.movePointerTo(device.getByRole('tablist'));
  await page.mouse.up();

  await expect(page.getByTestId('lifted-chip')).toBeHidden();
  await expect(device.getByRole('button', 'Red, 3 players')).toBeVisible();
});

test('holding a chip near the bottom edge scrolls the board', async ({ device, page }) => {
  await openBoard(device, hundredTeamGroup);
  const limitHint = await device.getByText('A group can have up to 100 teams.').boundingBox();

  await device.liftChip('Amara Okafor');
  await page.mouse.move(100, limitHint.y - 20, { steps: 8 });

  await expect(device.getCard('Red')).not.toBeInViewport();
});

test('a chip can be moved after scrolling through 100 teams', async ({ device, page }) => {
  await openBoard(device, hundredTeamGroup);
  const chipName = await scrollToChip(device, 5000);
  const { y } = await device.getByRole('button', chipName).boundingBox();
  const teamIndex = hundredTeamGroup.teams.findIndex((team) => team.members.includes(chipName));

  await device.liftChip(chipName);
  await page.mouse.move(290, y + 20, { steps: 8 });
  await page.mouse.up();

  await expect(device.getByText(`${chipName} moved to ${getDefaultTeamName(teamIndex + 1, 'colours')}`)).toBeVisible();
});

test('the chip under the finger is lifted far down a list of 5,000 unassigned players', async ({ device, page }) => {
  await openBoard(device, { name: 'Festival', teams: [{}, {}], unassignedNames: buildNames(5000) });
  const chipName = await scrollToChip(device, 90_000);

  await device.liftChip(chipName);

  await expect(page.getByTestId('lifted-chip')).toHaveText(chipName);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a swipe that starts on a chip scrolls the board', async ({ device, page, context }) => {
    await openBoard(device, hundredTeamGroup);
    const { x, y } = await device.getByRole('button', 'Chloe Wong').boundingBox();
    const session = await context.newCDPSession(page);

    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 20, y: y + 20 }] });
    for (let distance = 40; distance <= 240; distance += 40) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x: x + 20, y: y - distance }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(device.getCard('Red')).not.toBeInViewport();
  });
});
