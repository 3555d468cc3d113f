import type { LedgerEntry } from '@ledger/shared';
import type { Day } from '../../lib/days';
import { CustomerDetailScreen } from '../../screens/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '../../screens/customers/CustomerFormScreen';
import { EntryFormScreen } from '../../screens/entries/EntryFormScreen';
import { DebtorsScreen } from '../../screens/ledger/DebtorsScreen';
import { DuesScreen } from '../../screens/ledger/DuesScreen';
import { LedgerScreen } from '../../screens/ledger/LedgerScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Ledger: undefined;
      Dues: { currency: string };
      /** Those who owe in one ageing band or, with no band, the overdue. */
      Debtors: { currency: string; band?: number };
      CustomerDetail: { id: string };
      /** With an `id` it edits; the others preset a new customer. */
      CustomerForm: { id?: string; name?: string; phone?: string } | undefined;
      /** With an `id` it edits; the others preset a new entry. It asks for the customer when none is given. */
      EntryForm: { id?: string; customerId?: string; kind?: LedgerEntry['kind']; date?: Day } | undefined;
    }
  }
}

export const ledger: Area = {
  pages: {
    Ledger: () => LedgerScreen,
    Dues: () => DuesScreen,
    Debtors: () => DebtorsScreen,
    CustomerDetail: () => CustomerDetailScreen,
  },
  forms: { CustomerForm: () => CustomerFormScreen, EntryForm: () => EntryFormScreen },
};
