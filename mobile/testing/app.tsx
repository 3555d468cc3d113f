import type { Settings } from '@ledger/shared';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { hideToast } from '../src/components/Toast';
import type { Db } from '../src/db/book';
import { connectToBook } from '../src/platform/sqlite';
import { closeBook } from '../src/stores/book';
import { connect, startedBook } from './sqlite';

// Screen tests run the whole app: real navigation, and real SQLite in place of the phone's.
jest.mock('../src/platform/sqlite', () => ({ connectToBook: jest.fn() }));

afterEach(async () => {
  act(hideToast);
  screen.unmount();
  await closeBook();
});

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
const PATIENT = { timeout: 30_000 };

/** Taps the frontmost control with this label, once it is there. */
export async function tap(label: string | RegExp): Promise<void> {
  const controls = await screen.findAllByLabelText(label, {}, PATIENT);
  await act(async () => fireEvent.press(controls.at(-1)!));
}

export async function type(label: string, text: string): Promise<void> {
  const fields = await screen.findAllByLabelText(label, {}, PATIENT);
  await act(async () => fireEvent.changeText(fields.at(-1)!, text));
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
