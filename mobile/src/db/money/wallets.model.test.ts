import { FIRST_WALLET_ID } from '@ledger/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { Refusal } from '#/lib/refusal';
import { ALL_TIME } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { restoredFrom, startedPhone } from '#testing/shelves';
import { moveTransactions } from './move';
import { saveRefund } from './refunds';
import { addOpening, countWallet, saveTransaction } from './save';
import { balances, flows } from './totals';
import { saveTransfer } from './transfers';
import { walletRows } from './walletPage';
import { addWallet, walletsWithBalances } from './wallets';

// The model keeps each thing whole, as a person thinks of it, and adds everything up afresh.

const CURRENCIES = ['EUR', 'USD'];
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** What a thing does to wallets: `[wallet, currency, change, figure, date]`. */
function moves(thing, model) {
  const { kind, walletId, currency, amount, date } = thing;
  if (kind === 'transfer') {
    const { from, to, fee } = thing;
    return [
      [from.walletId, from.currency, -from.amount, null, date],
      [to.walletId, to.currency, to.amount, null, date],
      [from.walletId, from.currency, -(fee ?? 0), 'expense', date],
    ];
  }
  if (kind === 'refund') return [[walletId, model.get(thing.expenseId).currency, amount, 'expense', date]];
  if (kind === 'opening') return [[walletId, currency, amount, null, date]];
  return [[walletId, currency, thing.type === 'income' ? amount : -amount, thing.type, date]];
}
const allMoves = (model) => [...model.values()].flatMap((thing) => moves(thing, model));
const held = (model, passes) => sum(allMoves(model).flatMap((move) => (passes(...move) ? move[2] : [])));

function isSound(model) {
  const things = [...model.values()];
  return things.every(({ kind, expenseId, date }) => {
    if (kind !== 'refund') return true;
    const expense = model.get(expenseId);
    const refunds = things.filter((other) => other.expenseId === expenseId);
    return (
      expense?.type === 'expense' &&
      date >= expense.date &&
      refunds.every(({ currency }) => currency === expense.currency) &&
      sum(refunds.map(({ amount }) => amount)) <= expense.amount
    );
  });
}

const staysPut = ({ from, to }) => from.walletId === to.walletId && from.currency === to.currency;

async function world() {
  const book = await startedPhone();
  const scopes = new Map([[FIRST_WALLET_ID, 'personal']]);
  for (const scope of ['personal', 'personal', 'business'])
    scopes.set(await book.write(addWallet, { name: `W${scopes.size}`, kind: 'bank', scope }), scope);
  const state = { book, scopes, model: new Map(), deleted: [] };

  /** The book must take a change exactly when the model stays sound with it. Returns the write's answer. */
  state.change = async (edit, write, allowed = true) => {
    const trial = new Map(state.model);
    edit(trial, 'new');
    if (!allowed || !isSound(trial)) return expect(write()).rejects.toBeInstanceOf(Refusal);
    const answer = await write();
    edit(state.model, answer);
    return answer;
  };
  state.save = (query, id, thing, allowed) => {
    const { kind: _kind, ...input } = thing;
    return state.change(
      (model, made) => model.set(id ?? made, thing),
      () => book.write(query, id, input),
      allowed,
    );
  };
  return state;
}

const pick = (items, which) => items[which % items.length];
const idsOf = ({ model }, ...kinds) =>
  [...model].flatMap(([id, { kind }]) => (kinds.includes(kind) ? id : []));

const STEPS = {
  entry: (w, { edits, which, income, side, date }) =>
    w.save(saveTransaction, edits ? pick(idsOf(w, 'entry'), which) : undefined, {
      ...{ kind: 'entry', type: income ? 'income' : 'expense', ...side, date },
      ...{ categoryId: null, projectId: null, note: '', opening: false },
    }),
  transfer(w, { edits, which, side: from, other, fee, date }) {
    const to = other.currency === from.currency ? { ...other, amount: from.amount } : other;
    const thing = { kind: 'transfer', from, to, fee, date, note: '' };
    return w.save(
      saveTransfer,
      edits ? pick(idsOf(w, 'transfer'), which) : undefined,
      thing,
      !staysPut(thing),
    );
  },
  refund(w, { edits, which, side, date }) {
    const id = edits ? pick(idsOf(w, 'refund'), which) : undefined;
    const expenseId = id ? w.model.get(id).expenseId : pick(idsOf(w, 'entry'), which);
    if (!expenseId) return;
    const { currency } = w.model.get(expenseId);
    const refund = { expenseId, walletId: side.walletId, amount: Math.ceil(side.amount / 3), date, note: '' };
    return w.change(
      (model, made) => model.set(id ?? made, { kind: 'refund', currency, ...refund }),
      () => w.book.write(saveRefund, id, refund),
    );
  },
  async opening(w, { income, side, date }) {
    const balance = income ? side.amount : -side.amount;
    w.model.set(await w.book.write(addOpening, { ...side, date, balance }), {
      kind: 'opening',
      ...side,
      date,
      amount: balance,
    });
  },
  async count(w, { side, date }) {
    const gap =
      side.amount -
      held(
        w.model,
        (id, currency, _change, _figure, day) =>
          id === side.walletId && currency === side.currency && day <= date,
      );
    const id = await w.book.write(countWallet, { ...side, date, balance: side.amount });
    expect(id === null).toBe(gap === 0);
    if (id)
      w.model.set(id, {
        kind: 'count',
        ...side,
        date,
        type: gap > 0 ? 'income' : 'expense',
        amount: Math.abs(gap),
      });
  },
  move(w, { which, side: { walletId } }) {
    const id = pick([...w.model.keys()], which);
    if (!id) return;
    const thing = w.model.get(id);
    const moved = thing.from ? { ...thing, from: { ...thing.from, walletId } } : { ...thing, walletId };
    const allowed = !thing.from || thing.from.walletId === walletId || !staysPut(moved);
    return w.change(
      (model) => model.set(id, moved),
      () => w.book.write(moveTransactions, [{ ids: [id], walletId }]),
      allowed,
    );
  },
  async remove(w, { which, income }) {
    const id = pick([...w.model.keys()], which);
    if (!id) return;
    const gone = [...w.model].filter(([key, { expenseId }]) => key === id || expenseId === id);
    const [[arriving] = [id]] = await w.book.read((db) =>
      db.values(`SELECT id FROM transactions WHERE linkId = '${id}' AND type = 'income'`),
    );
    w.deleted.push({
      gone,
      deletion: await w.book.write(deleteRecords, 'transactions', [income ? arriving : id]),
    });
    for (const [key] of gone) w.model.delete(key);
  },
  async undo(w, { which }) {
    const chosen = pick(w.deleted, which);
    if (!chosen) return;
    await w.change(
      (model) => chosen.gone.forEach(([id, thing]) => model.set(id, thing)),
      () => w.book.write(restore, chosen.deletion),
    );
    w.deleted = w.deleted.filter(({ gone }) => !w.model.has(gone[0][0]) || gone !== chosen.gone);
  },
  async deleteWalletAndUndo(w) {
    const [heir, id] = [...w.scopes.keys()];
    const deletion = await w.book.write(deleteRecords, 'wallets', [id], { moveTo: heir });
    await expectAgreement(w, (walletId) => (walletId === id ? heir : walletId));
    await w.book.write(restore, deletion);
  },
  async backUpAndRestore(w) {
    await restoredFrom(w.book, w.book);
    w.deleted = [];
  },
};

async function expectAgreement({ book, model, scopes }, placed = (walletId) => walletId) {
  const wallets = await book.read(walletsWithBalances);
  const figure = (rows, currency, name) => rows.find((row) => row.currency === currency)?.[name] ?? 0;
  for (const scope of ['personal', 'business']) {
    const [balance, flow] = [await book.read(balances, scope), await book.read(flows, ALL_TIME, scope)];
    const ofScope = wallets.filter((wallet) => wallet.scope === scope);
    for (const code of CURRENCIES) {
      const of = (name) =>
        held(
          model,
          (id, currency, _change, kind) => scopes.get(id) === scope && currency === code && kind === name,
        );
      expect([figure(flow, code, 'income'), figure(flow, code, 'expense')]).toEqual([
        of('income'),
        0 - of('expense'),
      ]);
      const each = ofScope.map((wallet) => figure(wallet.balances, code, 'balance'));
      expect(each).toEqual(
        ofScope.map((wallet) => held(model, (id, currency) => placed(id) === wallet.id && currency === code)),
      );
      expect(sum(each)).toBe(figure(balance, code, 'balance'));
    }
  }
  const broken = await book.read((db) =>
    db.values(`SELECT linkId FROM transactions WHERE NOT deleted AND mark IN ('transfer', 'fee') GROUP BY linkId
      HAVING total(mark = 'transfer') <> 2 OR total(type = 'income') <> 1
      UNION ALL SELECT id FROM transactions WHERE scope <> (SELECT scope FROM wallets WHERE id = walletId)`),
  );
  expect(broken).toEqual([]);
}

const side = fc.record({
  wallet: fc.nat(3),
  currency: fc.constantFrom(...CURRENCIES),
  amount: fc.integer({ min: 1, max: 9000 }),
});
const step = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS),
    'entry',
    'entry',
    'transfer',
    'transfer',
    'refund',
    'refund',
    'remove',
    'undo',
  ),
  edits: fc.boolean(),
  income: fc.constantFrom(false, false, true),
  which: fc.nat(50),
  side,
  other: side,
  fee: fc.option(fc.integer({ min: 1, max: 99 }), { freq: 2 }),
  date: fc.constantFrom('2026-02-28', '2026-03-01', '2026-03-01', '2026-03-15'),
});

test('after any adds, edits, moves, deletes, undos and restores, every wallet holds what it should', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 50, maxLength: 70 }), async (steps) => {
      const w = await world();
      const inWallet = ({ wallet, ...rest }) => ({ ...rest, walletId: [...w.scopes.keys()][wallet] });
      for (const { name, ...choices } of steps) {
        await STEPS[name](w, { ...choices, side: inWallet(choices.side), other: inWallet(choices.other) });
        await expectAgreement(w);
      }
      expect(await w.book.read(wrongTotals)).toEqual([]);

      const { rows } = await w.book.read(walletRows, FIRST_WALLET_ID, null);
      for (const row of rows.filter(
        ({ date, currency }, index) =>
          index === rows.findIndex((first) => first.date === date && first.currency === currency),
      ))
        expect(row.balance).toBe(
          held(
            w.model,
            (id, currency, _change, _figure, day) =>
              id === FIRST_WALLET_ID && currency === row.currency && day <= row.date,
          ),
        );
    }),
    { seed: 16, numRuns: 8, endOnFailure: true },
  );
}, 60_000);
