import { FIRST_WALLET_ID } from '@ledger/shared';
import { addRepeat } from '#/db/money/repeats/save';
import { PLAIN } from '#/db/money/save';
import { addWallet } from '#/db/money/wallets';
import { addRecord } from '#/db/records';
import { categoryName } from '#/i18n/names/money';
import { dayOfMonth, monthOf, shiftMonth, type Day } from '#/lib/time/days';
import type { Desk, SampleDay } from './desk';

const REPEATS = [
  { preset: 'salary', on: 1, kilos: 850, savesItself: true },
  { preset: 'rent', on: 5, kilos: 220, savesItself: false },
] as const;

const EVERYDAY = [
  { preset: 'food', chance: 0.75, least: 5, most: 21 },
  { preset: 'transport', chance: 0.4, least: 1, most: 6 },
  { preset: 'shopping', chance: 0.06, least: 15, most: 70 },
  { preset: 'health', chance: 0.04, least: 8, most: 50 },
] as const;

const BUDGETS = [
  { preset: 'food', kilos: 340 },
  { preset: 'transport', kilos: 50 },
] as const;

async function addPlans(desk: Desk, walletId: string, today: Day): Promise<void> {
  const { db, currency, price } = desk;
  for (const { preset, on, kilos, savesItself } of REPEATS) {
    const { id, kind } = desk.category(preset);
    const thisMonth = dayOfMonth(monthOf(today), on);
    const date = thisMonth > today ? thisMonth : dayOfMonth(shiftMonth(monthOf(today), 1), on);
    const transaction = {
      ...PLAIN,
      type: kind,
      categoryId: id,
      amount: price(kilos),
      currency,
      walletId,
      date,
    };
    await addRepeat(db, { transaction }, { unit: 'month', every: 1, until: null, savesItself });
  }
  for (const { preset, kilos } of BUDGETS) {
    const category = desk.category(preset);
    await addRecord(db, 'budgets', {
      name: categoryName(desk.locale, category),
      scope: 'personal',
      categoryId: category.id,
      amount: price(kilos),
      currency,
      period: 'monthly',
      start: null,
      end: null,
      since: null,
    });
  }
}

export async function openHousehold(desk: Desk, first: Day, today: Day) {
  const { book, price, random } = desk;
  const bankId = await addWallet(desk.db, { name: null, kind: 'bank', scope: 'personal' });
  const cash = desk.open(FIRST_WALLET_ID, 'personal', first, 150);
  const bank = desk.open(bankId, 'personal', first, 1200);
  await addPlans(desk, bankId, today);

  async function live({ date, ofMonth }: SampleDay): Promise<void> {
    for (const { preset, on, kilos } of REPEATS) if (ofMonth === on) book(bank, date, preset, price(kilos));
    if (ofMonth === 2) await desk.transfer(bank, cash, date, price(240));
    if (ofMonth === 10) book(bank, date, 'education', price(50));
    if (ofMonth === 14) book(bank, date, 'bills', price(30, 60));
    for (const { preset, chance, least, most } of EVERYDAY) {
      const amount = price(least, most);
      if (random() < chance) book(cash.held >= amount ? cash : bank, date, preset, amount);
    }
  }

  return { cash, live };
}
