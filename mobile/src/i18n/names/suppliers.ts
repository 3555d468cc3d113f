import type { Party } from '@ledger/shared';
import type { Locale } from '#/i18n/locale';
import type { MessageKey } from '#/i18n/messages';

/** The credit book's words, turned round. */
const SUPPLIER_WORDS: Partial<Record<MessageKey, MessageKey>> = {
  'ledger.customer': 'suppliers.supplier',
  'ledger.addCustomer': 'suppliers.add',
  'ledger.editCustomer': 'suppliers.edit',
  'ledger.chooseCustomer': 'suppliers.choose',
  'ledger.empty': 'suppliers.empty',
  'ledger.creditSale': 'suppliers.bought',
  'ledger.creditGiven': 'suppliers.bought',
  'ledger.payment': 'suppliers.paid',
  'ledger.collected': 'suppliers.paid',
  'ledger.paidNow': 'suppliers.paidNow',
  'ledger.lastPaid': 'suppliers.lastPaid',
  'ledger.totalDues': 'suppliers.totalDues',
  'ledger.totalCollected': 'suppliers.totalPaid',
  'ledger.toCollect': 'suppliers.willGive',
  'ledger.owing': 'suppliers.willGive',
  'ledger.advancesHeld': 'suppliers.advancesPaid',
  'ledger.inAdvance': 'suppliers.advancesPaid',
  'ledger.due': 'suppliers.toGive',
  'ledger.amountDue': 'suppliers.amountToGive',
  'ledger.advance': 'suppliers.advance',
  'ledger.amountAdvance': 'suppliers.amountAdvance',
  'ledger.markHint': 'suppliers.markHint',
  'ledger.noEntries': 'suppliers.noEntries',
  'ledger.customerArchived': 'suppliers.archived',
  'ledger.sameName': 'suppliers.sameName',
  'ledger.deleteOutstanding': 'suppliers.deleteOutstanding',
  'ledger.turnRound': 'suppliers.turnRound',
  'reports.received': 'suppliers.paid',
  'reports.statement': 'suppliers.statement',
  'reports.ledger': 'suppliers.summary',
};

/** The credit book is written once, in a customer's words. For a supplier, this locale turns them round. */
export const forParty = (locale: Locale, party: Party | 'any' | undefined): Locale =>
  party === 'supplier'
    ? { ...locale, t: (key, values) => locale.t(SUPPLIER_WORDS[key] ?? key, values) }
    : locale;
