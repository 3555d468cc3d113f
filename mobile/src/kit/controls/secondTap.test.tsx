import { act, fireEvent, screen } from '@testing-library/react-native';
import { listCategories } from '#/db/money/categories';
import { see, startApp, tap } from '#testing/app';

let timestamp = 0;
/** A touch as a phone reports it, so many milliseconds after the last. */
async function touch(label, after, pageX = 200) {
  timestamp += after;
  const control = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.press(control, { nativeEvent: { pageX, pageY: 400, timestamp } }));
}

async function askToDeleteFood() {
  const { book } = await startApp();
  await tap('More');
  await tap('Categories');
  await touch(/^Delete.*Food/, 5000);
  await screen.findByLabelText('Delete');
  return async () => (await book.read(listCategories)).some(({ name }) => name === 'food');
}

test('a double or triple tap on a bin does not answer its question, and a tap after a pause does', async () => {
  const hasFood = await askToDeleteFood();
  await touch('Delete', 300, 210);
  await touch('Delete', 300);
  expect(await hasFood()).toBe(true);
  await touch('Delete', 500);
  expect(await hasFood()).toBe(false);
});

test('a quick tap in another place counts at once', async () => {
  const hasFood = await askToDeleteFood();
  await touch('Delete', 100, 260);
  expect(await hasFood()).toBe(false);
});

test('each quick tap on an arrow counts, and a double tap on a choice makes it once', async () => {
  await startApp();
  await tap('Add transaction');
  await touch('Food', 5000);
  await touch('Food', 150);
  expect(screen.getByLabelText('Food')).toBeChecked();
  await tap('Other day');
  await touch('Next year', 5000);
  await touch('Next year', 150);
  await touch('Next year', 150);
  await see(String(new Date().getFullYear() + 3));
});
