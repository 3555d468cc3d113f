import type { Settings } from '@ledger/shared';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Modal, PixelRatio, Platform } from 'react-native';
import { App } from '#/App';
import { SLOTS } from '#/db/backup/slots';
import type { Db } from '#/db/book';
import { storage } from '#/platform/storage';
import { refreshReads, shelf } from '#/stores/book';
import { connect, startedBook } from './sqlite';
import { folderStorage } from './storage';

// Screen tests run the whole app: real navigation, and real SQLite and files in place of the phone's.

let folder: string;

beforeEach(() => {
  // Jest's phone has its text at twice the usual size.
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);
  folder = mkdtempSync(path.join(tmpdir(), 'ledger-'));
  Object.assign(storage, folderStorage(folder));
});

afterEach(async () => {
  await shelf.close();
  refreshReads();
  rmSync(folder, { recursive: true });
});

/** Starts the app on this database, or else on whatever its `storage` holds. */
export function launch(connection?: ReturnType<typeof connect>): void {
  const { connect: toFile } = storage;
  storage.connect = async (name) =>
    name === SLOTS[0] && connection?.database.open ? connection : toFile(name);
  render(<App />);
}

/** Starts the app past onboarding, on Home, with whatever `fill` writes first. */
export async function startApp(settings: Partial<Settings> = {}, fill?: (db: Db) => Promise<unknown>) {
  const connection = connect();
  const book = await startedBook(settings, connection);
  if (fill) await book.write(fill);
  launch(connection);
  await screen.findAllByTestId(/^balance-/, {}, PATIENT);
  return { book, database: connection.database };
}

/** A screen's module is first run when it opens, which takes a while under Jest. */
const PATIENT = { timeout: 10_000 };

/** The frontmost control with this label, once it is there: in the open sheet or dialog, if there is one. */
const control = (label: string | RegExp) =>
  waitFor(() => {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    return (modal ? within(modal) : screen).getAllByLabelText(label).at(-1)!;
  }, PATIENT);

export async function tap(label: string | RegExp): Promise<void> {
  const found = await control(label);
  await act(async () => fireEvent.press(found));
}

export async function type(label: string, text: string): Promise<void> {
  const found = await control(label);
  await act(async () => fireEvent.changeText(found, text));
}

/** Picks from the platform's picker: a dialog on Android, a wheel with Done on iOS. */
export async function choose(label: string, option: string | RegExp): Promise<void> {
  if (Platform.OS === 'ios') await tap(label);
  await waitFor(async () => {
    const picker = screen.UNSAFE_getAllByProps({ prompt: label })[0]!;
    const items: { props: { label: string; value: string } }[] = picker.props.children;
    const index = items.findIndex(({ props }) =>
      typeof option === 'string' ? props.label === option : option.test(props.label),
    );
    if (index < 0) throw new Error(`No option ${option} in ${label}`);
    await act(async () => picker.props.onValueChange(items[index]!.props.value, index));
  });
  if (Platform.OS === 'ios') await tap('Done');
}

export const see = (text: string | RegExp) => screen.findAllByText(text, {}, PATIENT);
