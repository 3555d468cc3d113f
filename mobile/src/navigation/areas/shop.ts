import type { LedgerEntry, Party } from '@ledger/shared';
import type { CashMoveKind } from '#/lib/shop/cash';
import type { Day } from '#/lib/time/days';
import type { Area } from '#/navigation/area';
import { CashMoveScreen } from '#/screens/shop/cash/CashMoveScreen';
import { CashStartScreen } from '#/screens/shop/cash/CashStartScreen';
import { CloseDayScreen } from '#/screens/shop/cash/CloseDayScreen';
import { ClosingsScreen } from '#/screens/shop/cash/ClosingsScreen';
import { CustomerDetailScreen } from '#/screens/shop/customers/CustomerDetailScreen';
import { CustomerFormScreen } from '#/screens/shop/customers/CustomerFormScreen';
import { EntryFormScreen } from '#/screens/shop/entries/EntryFormScreen';
import { DebtorsScreen } from '#/screens/shop/ledger/DebtorsScreen';
import { DuesScreen } from '#/screens/shop/ledger/DuesScreen';
import { LedgerScreen, type LedgerPart } from '#/screens/shop/ledger/LedgerScreen';
import { ProfitScreen } from '#/screens/shop/profit/ProfitScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Ledger: { part?: LedgerPart } | undefined;
      Dues: { currency: string; party: Party };
      /** Those who owe in one ageing band or, with no band, the overdue. */
      Debtors: { currency: string; party: Party; band?: number };
      CustomerDetail: { id: string };
      /** Changes to that tab, at its first screen. */
      LedgerTab: { screen: 'Ledger'; params: { part: LedgerPart }; pop: true };
      StockTab: { screen: 'Stock'; pop: true };
      Profit: { date: Day };
      CashStart: undefined;
      CashMove: { kind: CashMoveKind; walletId: string; currency: string; date: Day };
      CloseDay: { walletId: string; currency: string; date: Day };
      Closings: { walletId: string };
      /** With an `id` it edits; the others preset a new customer. */
      CustomerForm: { id?: string; party?: Party; name?: string; phone?: string } | undefined;
      /** With an `id` it edits; the others preset a new entry. It asks for the customer when none is given. */
      EntryForm:
        | { id?: string; party?: Party; customerId?: string; kind?: LedgerEntry['kind']; date?: Day }
        | undefined;
    }
  }
}

export const shop: Area = {
  pages: {
    Ledger: () => LedgerScreen,
    Dues: () => DuesScreen,
    Debtors: () => DebtorsScreen,
    Profit: () => ProfitScreen,
    Closings: () => ClosingsScreen,
    CustomerDetail: () => CustomerDetailScreen,
  },
  forms: {
    CashStart: () => CashStartScreen,
    CashMove: () => CashMoveScreen,
    CloseDay: () => CloseDayScreen,
    CustomerForm: () => CustomerFormScreen,
    EntryForm: () => EntryFormScreen,
  },
};
