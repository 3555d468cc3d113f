import { BackendFailure, type FailureKind } from '#/api/backend';
import { currentLocale, type MessageKey } from '#/i18n';
import { hideToast, showToast } from '#/kit/overlays/Toast';
import { Refusal } from '#/lib/refusal';
import { noticeDamage } from '#/stores/book';
import { runJob } from '#/stores/job';
import { endIfExpired } from '#/stores/session';
import { attempt } from './actions';

const EXPLANATIONS: Record<FailureKind, MessageKey> = {
  offline: 'account.offline',
  signedOut: 'account.signInAgain',
  accountDeleted: 'account.gone',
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
    return attempt(() => action().catch(endIfExpired).catch(noticeDamage).catch(inWords));
  });

export const say = (key: MessageKey): void => showToast(currentLocale().t(key));
