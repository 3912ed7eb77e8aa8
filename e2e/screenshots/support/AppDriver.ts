import type { Locator, Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import { getBuiltInName } from '../../../src/data/catalog/exerciseText';
import type { Language } from '../../../src/domain/language';
import { createI18n } from '../../../src/i18n/createI18n';
import type { StorageEntries } from '../../../src/storage/keys';
import {
  advanceClock,
  openApp,
  relaunchApp,
  type OpenAppOptions,
} from '../../support/app';
import { getCounterCard } from '../../support/counter';
import { NOW } from './histories';

type Role = Parameters<Page['getByRole']>[0];
type TextValues = Record<string, string | number>;

/** Accessible names have their no-break spaces normalized, and a string would match in any letter case. */
function createTextPattern(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
}

/** Operates the app in any language, through its translation keys and exercise ids. */
export class AppDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    private readonly language: Language,
    private readonly fontScale: number,
  ) {
    this.t = createI18n(language).t;
  }

  /** Launches with the clock frozen at `NOW`, and without an ad. */
  launchApp(options: OpenAppOptions = {}): Promise<void> {
    return openApp(this.page, {
      now: NOW,
      isClockFrozen: true,
      hasAd: false,
      fontScale: this.fontScale,
      ...options,
    });
  }

  async launchWithEntries(entries: StorageEntries): Promise<void> {
    await this.launchApp();
    await this.page.evaluate(
      values => window.tallybell!.storageInstances.primary.setMany(values),
      entries,
    );
    await relaunchApp(this.page);
  }

  getExerciseName(exerciseId: string): string {
    return getBuiltInName(exerciseId, this.language);
  }

  /** Matches a part of the name, since a row's name includes its value. An open sheet's match comes last. */
  getControl(role: Role, key: ParseKeys, values: TextValues = {}): Locator {
    const name = new RegExp(createTextPattern(this.t(key, values)));
    return this.page.getByRole(role, { name }).last();
  }

  tapButton(key: ParseKeys, values?: TextValues): Promise<void> {
    return this.getControl('button', key, values).tap();
  }

  selectOption(key: ParseKeys, values?: TextValues): Promise<void> {
    return this.getControl('radio', key, values).tap();
  }

  openTab(tabName: 'home' | 'stats' | 'myGym' | 'settings'): Promise<void> {
    return this.getControl('tab', `navigation.${tabName}`).tap();
  }

  /** Taps a Home card or a Stats row. */
  openExercise(exerciseId: string): Promise<void> {
    const name = new RegExp(`^${this.getExerciseName(exerciseId)},`);
    return this.page.getByRole('button', { name }).tap();
  }

  /** The Counter ignores single touches until the clock has moved past its opening. */
  async openCounter(exerciseId: string): Promise<void> {
    await this.openExercise(exerciseId);
    await getCounterCard(this.page).waitFor();
    await advanceClock(this.page, 5_000);
  }

  openCardMenu(exerciseId: string): Promise<void> {
    const name = this.getExerciseName(exerciseId);
    return this.tapButton('home.menu.open', { name });
  }

  /** Does nothing in two panes, where a detail pane has no back button. */
  async navigateBack(): Promise<void> {
    const name = this.t('common.back');
    const backButton = this.page.getByRole('button', { name, exact: true });
    if (await backButton.isVisible()) {
      await backButton.tap();
    }
  }

  async closeModal(): Promise<void> {
    await this.getControl('button', 'common.close').tap({
      position: { x: 4, y: 4 },
    });
    await this.waitForModalClose();
  }

  waitForModalClose(): Promise<void> {
    return this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  waitForText(key: ParseKeys, values: TextValues = {}): Promise<void> {
    return this.page
      .getByText(this.t(key, values))
      .filter({ visible: true })
      .first()
      .waitFor();
  }
}
