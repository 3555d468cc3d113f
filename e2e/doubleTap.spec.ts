import { gather } from '../scripts/gather';
import { expect, SAMPLE, test } from './app';
import { settle } from './phone';
import { visit } from './screens';
import { installTaps } from './doubleTap';

const WAYS_BACK = ['Discard', 'Close', 'Cancel', 'Back'];
/** These write nothing: they lead elsewhere, or load the page again. The ways back are tried as they are taken. */
const LEAVES = [...WAYS_BACK, 'Home', 'Ledger', 'Stock', 'Projects', 'More', 'Try again'];

const controlsOf = (page) => page.evaluate(() => window.taps.controls());

/** The second tap waits for all that the first brings up, and is stamped as coming 200 ms after it. */
async function doubleTap(page, { kind, label }) {
  if (!(await page.evaluate((kind) => window.taps.first(kind), kind))) return false;
  await settle(page);
  expect.soft(await page.evaluate(() => window.taps.second()), `a second tap on “${label}”`).toBeNull();
  return true;
}

/** Tries to reach the control again as a person would, which is cheaper than starting afresh. */
async function goBackTo(page, control) {
  for (let steps = 0; steps < 3; steps++) {
    const controls = await controlsOf(page);
    if (controls.some(({ kind }) => kind === control.kind)) return true;
    const back = WAYS_BACK.flatMap((way) => controls.filter(({ label }) => label === way))[0];
    if (!back || !(await doubleTap(page, back))) break;
  }
  return false;
}

/** A question's last button is the one that writes. */
async function agreeIfAsked(page, tried) {
  const controls = await controlsOf(page);
  const asked = controls.length === 2 && controls[0].label === 'Cancel';
  if (!asked || tried.has(controls[1].kind)) return;
  tried.add(controls[1].kind);
  await doubleTap(page, controls[1]);
}

for (const [area, { screens }] of gather(`${__dirname}/screens`)) {
  test(`a double tap does no more than one tap, on each control of the ${area} screens`, async ({
    app,
    page,
  }) => {
    test.setTimeout(60_000 * (screens.length + 4));
    await page.addInitScript(installTaps);
    const tried = new Set();
    for (const screen of screens) {
      await visit(app, screen);
      for (const control of await controlsOf(page)) {
        if (LEAVES.includes(control.label) || tried.has(control.kind)) continue;
        tried.add(control.kind);
        if (!(await goBackTo(page, control)) || !(await doubleTap(page, control))) {
          await visit(app, screen);
          // A toast may cover it for a while.
          await expect
            .poll(() => doubleTap(page, control), `“${control.label}” on ${screen.name} is in reach`)
            .toBe(true);
        }
        await agreeIfAsked(page, tried);
      }
    }
  });
}

test('a real double click on Duplicate saves no copy, and one on Save stays on Home', async ({
  app,
  page,
}) => {
  await app.startWithSample();
  await app.row(SAMPLE.note).click();
  await app.button('transaction.duplicate').dblclick();
  await expect(app.message('transaction.copying')).toBeVisible();
  await app.button('common.save').dblclick({ delay: 100 });
  await settle(page);
  await expect(app.tab('home')).toHaveAttribute('aria-selected', 'true');
  await expect(app.row(SAMPLE.note)).toHaveCount(2);
});
