import type { Page } from '@playwright/test';
import type { Db } from '#/db/book';
import { addRecord } from '#/db/records';
import { transactionDraft } from '#testing/drafts';
import { expect, test } from '../app';

const NOTES = [
  'Rice for রহিম মিয়া, বাকি।',
  'उधार बाकी है। Ёлка తెలుగు ગુજરાતી ಕನ್ನಡ ਪੰਜਾਬੀ। മലയാളം ଓଡ଼ିଆ සිංහල',
  'அரிசி கொள்முதல் Nguyễn አማርኛ ไทย ខ្មែរ မြန်မာ Ελληνικά Kuɗi oʻ Қазақ',
  'گاہک کا کھاتہ (5 kg) پښتو עברית',
  'Işık ₺ ₫ ₦ ₩ ₨ ₵ ֏ ៛ ৳',
];

async function addNotes(db: Db) {
  for (const note of NOTES) await addRecord(db, 'transactions', transactionDraft({ note }));
}

const loadedFamilies = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    return [
      ...new Set([...document.fonts].filter((face) => face.status === 'loaded').map((face) => face.family)),
    ];
  });

/** The fonts that the browser really drew the page with. Those that the app did not bring are marked. */
async function fontsUsed(page: Page): Promise<string[]> {
  const session = await page.context().newCDPSession(page);
  const { root } = await session.send('DOM.getDocument');
  await session.send('CSS.enable');
  const { nodeIds } = await session.send('DOM.querySelectorAll', {
    nodeId: root.nodeId,
    selector: 'div[dir]',
  });
  const answers = await Promise.all(
    nodeIds.map((nodeId) => session.send('CSS.getPlatformFontsForNode', { nodeId })),
  );
  return answers.flatMap(({ fonts }) =>
    fonts.map((font) => `${font.isCustomFont ? '' : 'system '}${font.familyName}`),
  );
}

test('an English book loads the Latin font alone', async ({ app }) => {
  await app.start();
  expect(await loadedFamilies(app.page)).toEqual(['ledger-latin']);
});

for (const language of ['en', 'ar']) {
  test(`notes in every script are drawn with the app's own fonts, in ${language}`, async ({ app }) => {
    await app.start({ language }, addNotes);
    await expect(app.row(/Işık/)).toBeVisible();
    await expect.poll(async () => String(await fontsUsed(app.page))).not.toContain('system');
    expect(await fontsUsed(app.page)).toContain('Noto Sans Tamil');
  });
}

test('text follows the text size setting, and a title only so far', async ({ app }) => {
  await app.start({}, addNotes);
  await app.page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(app.text(NOTES[0]!)).toHaveCSS('font-size', '30px');
  await expect(app.text(NOTES[0]!)).toHaveCSS('line-height', '48px');
  await expect(app.heading('tab.home')).toHaveCSS('font-size', '36.4px');
});
