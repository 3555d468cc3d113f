import type { Settings } from '@ledger/shared';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Modal, PixelRatio, Platform } from 'react-native';
import { App } from '#/App';
import type { Db } from '#/db/book';
import { connectToBook } from '#/platform/sqlite';
import { closeBook } from '#/stores/book';
import { connect, startedBook } from './sqlite';

// Screen tests run the whole app: real navigation, and real SQLite in place of the phone's.
jest.mock('#/platform/sqlite', () => ({ connectToBook: jest.fn() }));

// Jest's phone has its text at twice the usual size.
beforeEach(() => void jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1));
afterEach(closeBook);

/** Starts the app on this database, or on none that can be opened. */
export function launch(connection: ReturnType<typeof connect> | Error): void {
  jest.mocked(connectToBook).mockImplementation(async () => {
    if (connection instanceof Error) throw connection;
    return connection;
  });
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
