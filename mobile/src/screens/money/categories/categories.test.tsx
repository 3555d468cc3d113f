import { see, startApp, tap, type } from '#testing/app';

test('a category cannot be named “Uncategorized”, or with nothing to see', async () => {
  await startApp();
  await tap('More');
  await tap('Categories');
  await tap('Add category');
  await type('Name', 'uncategorized');
  await tap('Save');
  expect(await see('There is already a category named “Uncategorized”.')).toHaveLength(1);
  await type('Name', '\u200b');
  await tap('Save');
  expect(await see('Enter a name.')).toHaveLength(1);
});
