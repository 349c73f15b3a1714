import { expect, test, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Coordinate } from '@core/geo/types';
import type { Language } from '@core/profile/types';
import { createI18n } from '@i18n/createI18n';

import type { DevSettings } from '../../dev/devSettings';
import { projectCoordinate, waitForMap } from './map';
import { findUntranslatedTexts } from './translations';

export interface PhoneOptions {
  language: Language;
  fontScale: number;
  savesScreenshots: boolean;
}

/** The app in one browser context, which has its own storage like a separate device. */
export class Phone {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly options: PhoneOptions,
  ) {
    this.t = createI18n(options.language).t;
  }

  /** Prefers an open dialog's button, because dialogs are last in the document. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.getActiveElements()).first();
  }

  /** The figure and label of a `Stat`. */
  getStat(label: string): Locator {
    return this.page.locator(`[aria-label^="${label}: "]`).and(this.getActiveElements()).first();
  }

  /** The figure of a `Stat` as a number. Assumes English digit grouping. */
  async readStat(label: string): Promise<number> {
    return parseFloat((await this.getStat(label).innerText()).replaceAll(',', ''));
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(tab: 'map' | 'logbook' | 'friends' | 'profile') {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).click();
  }

  async toggleSheet() {
    await this.pressButton(this.t('common.resizePanel'));
  }

  async pressMap(coordinate: Coordinate) {
    const { x, y } = await projectCoordinate(this.page, coordinate);
    await this.page.mouse.click(x, y);
  }

  getDevSettings(): Promise<DevSettings> {
    return this.page.evaluate(() => globalThis.devSettings.getState());
  }

  async setDevSettings(settings: Partial<DevSettings>) {
    await this.page.evaluate((values) => globalThis.devSettings.setState(values), settings);
  }

  /** Kills the app and starts it again on its first screen, or on `path` like a link. */
  async restartApp(path = '/') {
    await this.page.goto(path);
  }

  /** Asserts that the screen is translated, and saves it when screenshots are requested. */
  async captureScreen(name: string) {
    const { language, fontScale, savesScreenshots } = this.options;
    expect(await findUntranslatedTexts(this.page, language), `Untranslated in ${name}`).toEqual([]);
    if (savesScreenshots) {
      await this.page.evaluate(scaleFonts, fontScale);
      await waitForMap(this.page);
      await this.page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });
    }
  }

  /** Excludes the screens that the navigators keep mounted behind the current one. */
  private getActiveElements(): Locator {
    return this.page.locator(':visible:not([aria-hidden="true"] *)');
  }
}

/** Simulates the system text size, which React Native for Web ignores. Runs in the page. */
function scaleFonts(fontScale: number) {
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const property of ['font-size', 'line-height']) {
      if (rule instanceof CSSStyleRule && rule.style.getPropertyValue(property).endsWith('px')) {
        rule.style.setProperty(
          property,
          `calc(${rule.style.getPropertyValue(property)} * ${fontScale})`,
        );
      }
    }
  }
}
