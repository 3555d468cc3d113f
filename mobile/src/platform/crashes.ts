import type { Client, Event } from '@bugsnag/expo';

const ERROR_CLASS = /^\w*(Error|Exception)$/;
const CODE_FILE = /\.(bundle|jsbundle|js|tsx?)\b|^\(?native\)?$/;

let client: Promise<Client> | undefined;
let userId: string | undefined;

/** Leaves the kind of error and where in the code it arose. Any message may quote the book: SQL errors do. */
function removePrivateParts(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
    // A thrown object's `name` is taken for its class.
    if (!ERROR_CLASS.test(error.errorClass)) error.errorClass = 'Error';
    // The lines of a message head the stack, and can be mistaken for its frames.
    error.stacktrace = error.stacktrace.filter((frame) => CODE_FILE.test(frame.file));
  }
  delete event.device.id;
  event.setUser(userId);
}

/** Without a key, Bugsnag is not even loaded. */
export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  const endpoint = process.env.EXPO_PUBLIC_BUGSNAG_URL;
  if (!apiKey) return;
  // Bugsnag starts NetInfo, which must have been told by then not to poll Google.
  client ??= import('./account/network')
    .then(() => import('@bugsnag/expo'))
    .then(({ default: Bugsnag }) =>
      Bugsnag.start({
        apiKey,
        ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
        autoTrackSessions: false,
        enabledBreadcrumbTypes: [],
        // A thrown value that is not an Error is attached whole, as metadata.
        redactedKeys: [/./],
        logger: null,
        onError: removePrivateParts,
      }),
    );
}

export function reportCrash(error: unknown): void {
  void client?.then((bugsnag) => bugsnag.notify(error as Error));
}

/** The account's id while signed in, else null. */
export function setCrashUser(id: string | null): void {
  userId = id ?? undefined;
}
