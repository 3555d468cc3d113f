import type { MessageKey } from '#/i18n/messages';
import type { App } from '../driver';

/** Adds one from the screen in front, with `taps` before the amount. */
export async function addTransaction(app: App, amount: string, ...taps: MessageKey[]): Promise<void> {
  await app.tap('transaction.add');
  for (const key of taps) await app.tap(key);
  await app.type('common.amount', amount);
  await app.tap('common.save');
}
