import type { Wallet } from '@ledger/shared';
import type { ListedTransaction } from '#/db/money/transactions';
import type { Locale } from '#/i18n/locale';
import type { MessageKey } from '#/i18n/messages';

export const KIND_NAMES: Record<Wallet['kind'], MessageKey> = {
  cash: 'wallet.cash',
  bank: 'wallet.bank',
  mobile: 'wallet.mobile',
  card: 'wallet.card',
  loan: 'wallet.loan',
};

type Named = Pick<Wallet, 'name' | 'kind' | 'scope'>;

/** A wallet's name as the user sees it. */
export const walletName = ({ t }: Locale, { name, kind, scope }: Named): string =>
  name ?? t(scope === 'business' && kind === 'cash' ? 'wallet.cashBox' : KIND_NAMES[kind]);

/** Each wallet's name by its id. The shop's says so when a personal one has the same. */
export function walletNames(locale: Locale, wallets: (Named & { id: string })[]): Map<string, string> {
  const personal = new Set(
    wallets.flatMap((wallet) => (wallet.scope === 'personal' ? walletName(locale, wallet) : [])),
  );
  return new Map(
    wallets.map((wallet) => {
      const name = walletName(locale, wallet);
      return [
        wallet.id,
        wallet.scope === 'business' && personal.has(name) ? locale.t('wallet.ofShop', { name }) : name,
      ];
    }),
  );
}

type Described = Pick<ListedTransaction, 'type' | 'opening' | 'mark' | 'scope' | 'walletId' | 'other'>;

/** What a record is, when it is no plain income or expense. */
export function markName({ t }: Locale, { type, opening, mark, scope, other }: Described): string | null {
  if (opening) return t('transaction.opening');
  if (mark === 'fee') return t('transfer.feeRow');
  if (mark === 'refund') return t('refund.one');
  if (mark === 'count') return t('count.row');
  if (!other) return null;
  if (other.scope === scope) return t('transfer.one');
  return t(
    (type === 'expense' ? scope : other.scope) === 'business' ? 'transfer.ownerTook' : 'transfer.ownerGave',
  );
}

/** The wallet that a record lies in; of a transfer, where it came from and where it went. */
export function placeName(
  { t }: Locale,
  { type, walletId, other }: Described,
  nameOf: (id: string) => string,
): string {
  if (!other || other.walletId === walletId) return nameOf(walletId);
  const [from, to] = type === 'expense' ? [walletId, other.walletId] : [other.walletId, walletId];
  return t('transfer.route', { from: nameOf(from), to: nameOf(to) });
}
