import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { TemporaryServer } from '@/test/support/temporaryServer';

import { seedAccount, type GroupSeed } from './seed';

const ROSTER_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/rosters');

type Name = string | RegExp;

/** One installation of the app, driven as an organiser would. */
export class Device {
  readonly uncaughtErrors: Error[] = [];

  constructor(
    readonly page: Page,
    readonly server: TemporaryServer,
    readonly email: string,
  ) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
    // React logs an error that reaches the error boundary instead of rethrowing it.
    page.on('console', (message) => {
      if (message.type() === 'error' && /^\w*Error: /.test(message.text()))
        this.uncaughtErrors.push(new Error(message.text()));
    });
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  pressButton(name: Name) {
    return this.getByRole('button', name).click();
  }

  selectOption(name: Name) {
    return this.getByRole('radio', name).click();
  }

  selectTab(name: 'Players' | 'Teams') {
    return this.getByRole('tab', new RegExp(`^${name}`)).click();
  }

  fillField(label: Name, text: string) {
    return this.getByRole('textbox', label).fill(text);
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Sets a `dev.*` option of the browser stand-ins. */
  configureStandIn(key: string, value: string) {
    return this.page.evaluate((entry) => localStorage.setItem(...entry), [`dev.${key}`, value] as const);
  }

  async launchApp() {
    await this.page.addInitScript((url) => localStorage.setItem('dev.apiUrl', url), this.server.url);
    await this.page.goto('/');
  }

  async requestCode() {
    await this.getByRole('textbox').fill(this.email);
    await this.page.keyboard.press('Enter');
    return this.server.waitForCode(this.email);
  }

  async submitSignInForm() {
    const code = await this.requestCode();
    await this.page.locator('[autocomplete="one-time-code"]').fill(code);
  }

  /** Puts `groups` in the account on the server, signs in, and waits for the first download. */
  async signIn(...groups: GroupSeed[]) {
    if (groups.length > 0) await seedAccount(this.server, this.email, groups);
    await this.launchApp();
    await this.submitSignInForm();
    await this.waitUntilSynced();
  }

  /** Signs in and makes the app follow the emulated colour scheme. */
  async signInWithSystemTheme(...groups: GroupSeed[]) {
    await this.signIn(...groups);
    await this.pressButton('Settings');
    await this.selectOption('System');
    await this.pressButton('Back');
  }

  waitUntilSynced() {
    return expect(this.getByRole('button', 'Sync: Everything is synced')).toBeVisible({ timeout: 90_000 });
  }

  /** Locates a group's card, a team's badge or a row of the List view. */
  getCard(name: string) {
    return this.getByRole('button', new RegExp(`^${name}, `));
  }

  async openSeededGroup(group: GroupSeed) {
    await this.signIn(group);
    await this.getCard(group.name).click();
    await expect(this.getByRole('tablist')).toBeVisible();
  }

  async createGroup(name: string) {
    await this.pressButton('Create');
    await this.fillField('Group name', name);
    await this.pressButton('Create group');
  }

  /** Deletes the account's one group forever, starting from the list of groups. */
  async purgeOnlyGroup() {
    for (const buttonName of [/^Options for/, 'Delete group', 'Settings', /^Recycle bin/, 'Delete forever'])
      await this.pressButton(buttonName);
    await this.getByRole('dialog').getByRole('button', { name: 'Delete forever' }).click();
    await this.pressButton('Go to groups');
    await this.waitUntilSynced();
  }

  async openImportSource(source: string) {
    await this.pressButton('Import');
    await this.getCard(source).click();
  }

  /** `file` is the name of a fixture or a Playwright file payload. */
  async pickRoster(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.openImportSource('File');
    await (await fileChooser).setFiles(typeof file === 'string' ? path.join(ROSTER_DIRECTORY, file) : file);
  }

  /** Resolves with what the share sheet's stand-in receives. */
  async shareExport(buttonName = 'Share') {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return download;
  }

  async liftChip(playerName: string) {
    await this.getByRole('button', playerName).hover();
    await this.page.mouse.down();
    await expect(this.page.getByTestId('lifted-chip')).toBeVisible();
  }

  async movePointerTo(target: Locator) {
    const { x, y, width, height } = await target.boundingBox();
    await this.page.mouse.move(x + width / 2, y + height / 2, { steps: 40 });
  }
}
