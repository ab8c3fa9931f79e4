import type { SceneSequence } from './types';
import { LONG_PLAYER_NAME, hundredTeamGroup, lessonGroup, twoTeamGroup } from '../support/groups';

export const activityScenes: Record<string, SceneSequence> = {
  async picker(device, inspectScene) {
    await device.signInWithSystemTheme(lessonGroup, { name: 'Solo', teams: [{ members: [LONG_PLAYER_NAME] }] });
    await device.getCard(lessonGroup.name).click();
    await device.pressButton('Pick player');
    await inspectScene('ready');
    await device.getByRole('switch').click();
    await device.pressButton('Pick');
    await device.getByRole('group', /^Picked/).waitFor();
    await inspectScene('result');
    await device.pressButton('Close');
    await device.pressButton('Back');
    await device.getCard('Solo').click();
    await device.pressButton('Pick player');
    await device.getByRole('switch').click();
    await device.pressButton('Pick');
    await inspectScene('everyone-picked');
  },

  async timer(device, inspectScene) {
    await device.signInWithSystemTheme(lessonGroup);
    await device.getCard(lessonGroup.name).click();
    await device.pressButton('Timer');
    await inspectScene('ready');
    await device.pressButton(/^End sound/);
    await inspectScene('end-sound');
    await device.pressButton('Close');
    await device.pressButton('Add a preset');
    await device.fillField('Minutes', '0');
    await device.pressButton('Done');
    await inspectScene('invalid-time');
    await device.fillField('Seconds', '1');
    await device.pressButton('Done');
    await device.pressButton('Start');
    await device.page.getByTestId('timer-flash').waitFor();
    await device.page.getByTestId('timer-flash').waitFor({ state: 'hidden' });
    await inspectScene('finished');
    await device.selectOption('Stopwatch');
    await device.pressButton('Start');
    await inspectScene('stopwatch');
    await device.pressButton('Close');
    await inspectScene('banner');
    await device.pressButton('Soundboard');
    await device.pressButton('Gong');
    await inspectScene('soundboard');
  },

  async scoreboard(device, inspectScene) {
    const fortyTeamGroup = { ...hundredTeamGroup, teams: hundredTeamGroup.teams.slice(0, 40) };
    await device.signInWithSystemTheme(twoTeamGroup, fortyTeamGroup);
    await device.getCard(fortyTeamGroup.name).click();
    await device.pressButton('Scoreboard');
    await inspectScene('forty-teams');
    await device.selectOption('Find your team');
    await inspectScene('find-your-team');
    await device.pressButton('Close');
    await device.pressButton('Back');
    await device.getCard(twoTeamGroup.name).click();
    for (const buttonName of ['Add a point to Blue', 'Timer', 'Start', 'Close', 'Scoreboard'])
      await device.pressButton(buttonName);
    await inspectScene('two-teams');
  },
};
