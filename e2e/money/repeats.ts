import type { MessageKey } from '#/i18n/messages';
import type { App } from '../driver';

/** Fills a new repeat, first due today, from the Repeats screen. */
export async function typeRepeat(app: App, note: string, amount: number): Promise<void> {
  await app.tap('repeat.add');
  await app.type('common.amount', app.locale.digits(amount));
  await app.type('common.note', note);
}

/** Leaves the Repeats screen in front, with one for each note. */
export async function addRepeats(app: App, notes: string[]): Promise<void> {
  await app.go('more', 'repeat.title');
  for (const note of notes) {
    await typeRepeat(app, note, 1400);
    await app.tap('common.save');
    await app.heading('repeat.add').waitFor({ state: 'hidden' });
    await app.row(note).waitFor();
  }
}

/** One of the buttons beneath a due repeat. */
export const tapDue = (app: App, name: string, key: MessageKey, values?: { number: number }): Promise<void> =>
  app.page
    .getByRole('group', { name })
    .getByRole('button', { name: app.t(key, values), exact: true })
    .click();
