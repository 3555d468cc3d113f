import type { Settings } from '@ledger/shared';
import { gather } from '../../scripts/gather';
import type { App } from '../driver';
import { settle } from '../phone';

export interface Screen {
  /** Lower case with hyphens: it names the screenshot. */
  name: string;
  /** Where `open` starts: on Home in the sample book, unless this says an empty book or none at all. */
  book?: 'empty' | 'none';
  /** Goes to the screen in any language, and waits for its content. */
  open(app: App): Promise<unknown>;
}

/** Every screen of the app. Each other file in this folder exports its area's `screens`. */
export const SCREENS = gather<{ screens: Screen[] }>(__dirname).flatMap(([_area, { screens }]) => screens);

/** Starts the app afresh and goes to the screen. With no book, the language is that of the browser. */
export async function visit(app: App, screen: Screen, settings: Partial<Settings> = {}): Promise<void> {
  app.expectSettings(settings);
  if (screen.book === 'none') await app.install();
  else if (screen.book === 'empty') await app.start();
  else await app.startWithSample();
  await screen.open(app);
  await settle(app.page);
}
