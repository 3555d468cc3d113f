import { BackendFailure, type FailureKind } from '../api/backend';
import { hideToast, showToast } from '../components/Toast';
import { attempt } from './actions';
import { currentLocale, type MessageKey } from '../i18n';
import { Refusal } from '../lib/refusal';
import { runJob } from '../stores/job';
import { endIfExpired } from '../stores/session';

const EXPLANATIONS: Record<FailureKind, MessageKey> = {
  offline: 'account.offline',
  signedOut: 'account.signInAgain',
  signInTooOld: 'account.signInAgain',
  conflict: 'backup.changedMeanwhile',
  tooLarge: 'backup.tooLarge',
  rateLimited: 'account.tooOften',
  rejected: 'account.serverFailed',
  unavailable: 'account.serverFailed',
};

function inWords(error: unknown): never {
  throw error instanceof BackendFailure ? new Refusal(EXPLANATIONS[error.kind]) : error;
}

/** Runs what a button asks for, and says why when it fails. */
export const act = (action: () => Promise<unknown>): Promise<void> =>
  runJob(() => {
    hideToast();
    return attempt(() => action().catch(endIfExpired).catch(inWords));
  });

export const say = (key: MessageKey): void => showToast(currentLocale().t(key));
