import type { SceneSequence } from './types';
import { LONG_PLAYER_NAME, edgeCaseGroup, hundredTeamGroup, lessonGroup, twoTeamGroup } from '../support/groups';

export const teamScenes: Record<string, SceneSequence> = {
  async teams(device, inspectScene) {
    await device.signInWithSystemTheme(lessonGroup);
    await device.getCard(lessonGroup.name).click();
    await inspectScene('badges');
    await device.selectOption('Teams');
    await inspectScene('board');
    await device.getCard('Blue').click();
    await inspectScene('detail');
    for (const buttonName of ['Edit team', 'Custom points', 'Add members']) {
      await device.pressButton(buttonName);
      await inspectScene(buttonName);
      await device.pressButton('Close');
    }
    await device.pressButton('Ben Turner');
    await inspectScene('player-menu');
    await device.pressButton('Swap with');
    await inspectScene('swap-with');
    await device.getCard('Elif Kaya').click();
    await inspectScene('broken-pair');
  },

  async longTeamNames(device, inspectScene) {
    await device.signInWithSystemTheme(edgeCaseGroup);
    await device.getCard(edgeCaseGroup.name).click();
    await inspectScene('badges');
    await device.getCard(edgeCaseGroup.teams[0].name).click();
    await inspectScene('detail');
    await device.pressButton('Back');
    await device.selectOption('Teams');
    await inspectScene('board');
    await device.selectOption('List');
    await inspectScene('list');
    await device.getCard(LONG_PLAYER_NAME).click();
    await device.pressButton('Move to');
    await inspectScene('move-to');
    await device.pressButton('Close');
    await device.pressButton('Scoreboard');
    await inspectScene('scoreboard');
  },

  async generate(device, inspectScene) {
    const threePairs = [
      ['together', 'Ann', 'Ben'],
      ['together', 'Cho', 'Dev'],
      ['together', 'Eli', 'Fay'],
    ];
    await device.signInWithSystemTheme(hundredTeamGroup, { ...twoTeamGroup, rules: threePairs }, lessonGroup);
    await device.pressButton('Make teams for Year 7 PE');
    await inspectScene('preview');
    await device.pressButton(/^Who is here/);
    await inspectScene('attendance');
    await device.pressButton('Done');
    await device.fillField('Number of teams', '101');
    await inspectScene('limit');
    await device.fillField('Number of teams', '2');
    await device.getByText('1 team of 12').waitFor();
    await device.pressButton('Apply');
    await inspectScene('remove-teams');
    await device.pressButton('Cancel');
    await device.pressButton('Close');
    await device.pressButton('Make teams for Thursday five-a-side');
    await inspectScene('broken-pairs');
    await device.pressButton('Show pairs');
    await inspectScene('broken-pair-names');
    await device.pressButton('Close');
    await device.pressButton('Close');
    await device.getCard(hundredTeamGroup.name).click();
    await inspectScene('hundred-teams');
  },
};
