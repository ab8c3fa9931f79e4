import type { SceneSequence } from './types';
import {
  LONG_PLAYER_NAME,
  edgeCaseGroup,
  emptyGroup,
  hundredTeamGroup,
  lessonGroup,
  rosterGroup,
  twoTeamGroup,
} from '../support/groups';

export const groupScenes: Record<string, SceneSequence> = {
  async newGroup(device, inspectScene) {
    await device.signInWithSystemTheme();
    await inspectScene('no-groups');
    await device.pressButton('Create');
    await device.pressButton('Create group');
    await inspectScene('name-required');
    await device.fillField('Group name', 'Chess club');
    await device.pressButton('Close');
    await inspectScene('discard-question');
    await device.pressButton('Create group');
    await device.getCard('Chess club').click();
    await inspectScene('no-players');
    await device.selectTab('Teams');
    await inspectScene('no-teams');
    for (const tool of ['Generate', 'Pick team', 'Export']) {
      await device.pressButton(tool);
      await inspectScene(`empty-${tool}`);
      await device.pressButton('Close');
    }
    await device.selectTab('Players');
    await device.pressButton('Add player');
    await device.fillField('Name', 'Ann');
    await device.pressButton('Add');
    await inspectScene('add-player');
    await device.pressButton('Close');
    await device.getCard('Compatibility').click();
    await inspectScene('no-pairs');
  },

  async groups(device, inspectScene) {
    await device.signInWithSystemTheme(emptyGroup, hundredTeamGroup, rosterGroup, twoTeamGroup, lessonGroup);
    await inspectScene('list');
    await device.getCard(lessonGroup.name).click();
    await device.selectTab('Players');
    await inspectScene('players');
    await device.fillField('Search players', 'zzz');
    await inspectScene('no-matches');
    await device.pressButton(/^Options for/);
    await inspectScene('menu');
    await device.pressButton('Duplicate group');
    await inspectScene('duplicate');
  },

  async longNames(device, inspectScene) {
    await device.signInWithSystemTheme(edgeCaseGroup);
    await inspectScene('groups');
    await device.getCard(edgeCaseGroup.name).click();
    await device.selectTab('Players');
    await inspectScene('players');
    await device.getCard(`Edit ${LONG_PLAYER_NAME}`).click();
    await inspectScene('edit-player');
    await device.pressButton('Close');
    await device.getCard('Compatibility').click();
    await inspectScene('pairs');
    await device.pressButton('Add pair');
    await device.getByRole('checkbox', LONG_PLAYER_NAME).click();
    await inspectScene('new-pair');
  },
};
