import { accessibilityFaults } from './accessibility';
import { expect, test } from './app';
import { allowSwitching, holdTopScreen } from './languages/switch';
import { languageFaults, WALKED } from './languages/walk';
import { SCREENS, visit } from './screens';

test.use({ viewport: { width: 320, height: 640 } });

// Opening a screen costs as much as twenty languages do, so both checks share one visit.
for (const screen of SCREENS) {
  test(`${screen.name} is accessible, and whole in ${WALKED.length} languages`, async ({ app, page }) => {
    test.setTimeout(120_000 + WALKED.length * 15_000);
    await allowSwitching(page);
    const open = (settings) => visit(app, screen, settings).then(() => holdTopScreen(page));
    await open();
    // An import quotes the file's own cells, digits and all.
    const quotesAFile = screen.name.startsWith('import-');
    const faults = await languageFaults(app, open);
    expect.soft(faults.filter((fault) => !(quotesAFile && fault.includes('not in the digits')))).toEqual([]);
    expect(await accessibilityFaults(app)).toEqual([]);
  });
}
