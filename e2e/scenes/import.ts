import type { SceneSequence } from './types';
import { LONG_PLAYER_NAME, emptyGroup, lessonGroup } from '../support/groups';

export const importScenes: Record<string, SceneSequence> = {
  async file(device, inspectScene) {
    await device.signInWithSystemTheme(emptyGroup);
    await device.getCard(emptyGroup.name).click();
    for (const fileName of [
      'password_protected.xlsx',
      'rows_5001.csv',
      'german_windows_1252.csv',
      'header_and_value_variants.csv',
    ]) {
      await device.pickRoster(fileName);
      await inspectScene(fileName);
      await device.pressButton('Back');
      await device.getByRole('heading', 'Import players').waitFor();
      await device.pressButton('Back');
    }
    await device.pickRoster('acceptance_check_2.csv');
    await inspectScene('mapping');
    await device.getCard('Gender').click();
    await inspectScene('column-choice');
    await device.pressButton('Close');
    await device.pressButton('Add 23 players');
    await inspectScene('report');
    await device.pressButton('See skipped');
    await inspectScene('skipped-rows');
  },

  async sources(device, inspectScene) {
    await device.signInWithSystemTheme(lessonGroup);
    await device.getCard(lessonGroup.name).click();
    await device.pressButton('Export');
    await inspectScene('export');
    await device.pressButton('Close');
    await device.selectTab('Players');
    await device.setOffline(true);
    await device.pressButton('Import');
    await inspectScene('offline');
    for (const access of ['denied', 'limited']) {
      await device.configureStandIn('contactsAccess', access);
      await device.getCard('Contacts').click();
      await inspectScene(`contacts-${access}`);
      await device.pressButton('Back');
    }
    await device.configureStandIn('contactCount', '0');
    await device.getCard('Contacts').click();
    await inspectScene('no-contacts');
    await device.pressButton('Back');
    await device.getCard('Paste names').click();
    await inspectScene('paste-empty');
    await device.fillField('Names', `1. Nia Clarke\n2. Ben Turner\n3. ${LONG_PLAYER_NAME}I\n4. 岚小舟`);
    await inspectScene('paste');
  },

  async classroom(device, inspectScene) {
    await device.signInWithSystemTheme(emptyGroup);
    await device.getCard(emptyGroup.name).click();
    await device.openImportSource('Google Classroom');
    await inspectScene('connect');
    for (const account of ['scope-missing', 'blocked', 'no-courses', 'no-students']) {
      await device.configureStandIn('googleAccount', `dev-${account}`);
      await device.pressButton(/account$/);
      if (account === 'no-students') await device.pressButton('Chess Club');
      await inspectScene(account);
    }
    await device.pressButton('Choose another course');
    await inspectScene('courses');
    await device.configureStandIn('googleAccount', 'dev-teacher');
    await device.pressButton('Use another account');
    await device.pressButton('Year 8 Science');
    await device.pressButton('Select all');
    await inspectScene('students');
    await device.pressButton('Back');
    await device.configureStandIn('googleAccount', 'dev-rate-limited');
    await device.pressButton('Use another account');
    await inspectScene('rate-limited');
    await device.setOffline(true);
    await device.pressButton('Try again');
    await inspectScene('offline');
  },
};
