import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/demo/users';
import type { DatabaseState } from '../../dev/fakes/databaseFaults';

/** The distance between the window's top or bottom edge and the phone's screen. */
export const FRAME_MARGIN = 22;

const COVERED_SCREEN_SELECTOR =
  'xpath=ancestor::*[@data-testid="screen-container" and @aria-hidden="true"]';

/** One browser context with the preview open: the app and the device panel beside it. */
export class Phone {
  readonly app: Locator;
  readonly panel: Locator;
  readonly deviceLog: Locator;
  readonly toast: Locator;
  readonly skeleton: Locator;

  constructor(readonly page: Page) {
    this.app = page.locator('#app');
    this.panel = page.locator('#panel');
    this.deviceLog = this.panel.getByRole('region', { name: 'Device log' });
    this.toast = this.app.getByTestId('toast');
    this.skeleton = this.filterForeground(this.app.getByTestId('skeleton'));
  }

  getButton(name: string | RegExp) {
    return this.app.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.app.getByRole('heading', { name, exact: true });
  }

  getTab(name: string | RegExp) {
    return this.app.getByRole('tab', { name });
  }

  getSheet(title?: string) {
    return this.app.getByRole('dialog', { name: title });
  }

  getSheetButton(name: string | RegExp) {
    return this.getSheet().getByRole('button', { name, exact: true });
  }

  /** Matches only the screen in front. Screens behind it stay mounted. */
  getText(text: string | RegExp) {
    return this.filterForeground(this.app.getByText(text));
  }

  getField(label: string | RegExp) {
    return this.filterForeground(this.app.getByLabel(label, { exact: true }));
  }

  async submitCredentials(systemLogin: string, password: string) {
    await this.getField('User name').fill(systemLogin);
    await this.getField('Password').fill(password);
    await this.getButton('Sign in').click();
  }

  /** Signs in and waits until the first sync is complete. */
  async signIn(systemLogin: string) {
    await this.submitCredentials(systemLogin, DEMO_PASSWORD);
    await expect(this.getText(/^Synced$/)).toBeVisible();
  }

  async openTab(name: 'Agendas' | 'Tasks' | 'Documents' | 'Scan' | 'More') {
    await this.getTab(name).click();
  }

  /** Opens a record from the search on the Agendas screen. */
  async openRecord({ key }: { key: string }) {
    await this.app.getByPlaceholder('Search all records').fill(key);
    await this.getText(key).first().click();
  }

  async setConnection(connection: 'wifi' | 'cellular' | 'offline') {
    await this.panel.getByLabel('Connection', { exact: true }).selectOption(connection);
  }

  async setPermission(name: 'Camera' | 'Location', choice: 'allowed' | 'ask' | 'denied') {
    await this.panel.getByLabel(`${name} permission`).selectOption(choice);
  }

  async setDatabaseState(state: DatabaseState) {
    await this.panel.getByLabel('Database').selectOption(state);
  }

  async pullToRefresh() {
    await this.panel.getByRole('button', { name: 'Pull to refresh' }).click();
  }

  async restart() {
    await this.page.reload();
  }

  private filterForeground(locator: Locator) {
    return locator.filter({ visible: true, hasNot: this.page.locator(COVERED_SCREEN_SELECTOR) });
  }
}
