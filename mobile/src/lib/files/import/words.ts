import type { Category } from '@ledger/shared';
import type { Calendar } from '#/lib/history/search/dateFigures';
import { fold } from '#/lib/text/fold';
import type { Field } from './fields';
import type { MonthNames } from './monthNames';

export type RowType = 'income' | 'expense' | 'opening' | 'transfer';

/** The words that an import understands, in every language of the app. Keys are from `wordKey`. */
export interface Vocabulary {
  /** The likeliest first. */
  headers: Record<Field, string[]>;
  types: Map<string, RowType>;
  dates: Calendar & MonthNames & { weekdays: Set<string> };
  /** The names of a currency, and the signs that it is written with. */
  currencyNames: Map<string, string>;
  signsOf: (currency: string) => string[];
  /** The starting categories under their names in the language of a file with this header. */
  presetsFor: (header: string[]) => Pick<Category, 'name' | 'kind' | 'preset'>[];
}

/** A header or type word without case, accents, spaces or punctuation. */
export const wordKey = (text: string): string => fold(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '') || text;

/** What banks and other apps write in English, German, French, Spanish and Portuguese. */
export const COMMON_HEADERS: Record<Field, string> = {
  date: `date, transaction date, txn date, tran date, trans date, booking date, posting date, posted date, post date,
    completed date, date time, date and time, day, since, datum, buchungstag, buchungsdatum, buchung, belegdatum,
    rechnungsdatum, zahlungsdatum, date opération,
    date d'opération, date de l'opération, date comptable, fecha, fecha operación, fecha de operación, data,
    data lançamento, data do lançamento, data movimento, value date, value dt, wertstellung, valuta, valutadatum,
    date de valeur, fecha valor, data valor, timestamp`,
  amount: `amount, transaction amount, txn amount, amt, betrag, umsatz, montant, importe, monto, valor, montante,
    sum, summe, somme, value, total, price, bruttobetrag, brutto, preis`,
  type: `type, transaction type, txn type, dr/cr, cr/dr, debit/credit, credit/debit, in/out, kind, direction, typ, art,
    soll/haben, s/h, sens, tipo, d/c, c/d`,
  debit: `debit, debits, debit amount, withdrawal, withdrawals, withdrawal amount, withdrawal amt, money out, paid out,
    cash out, outflow, out, dr, expenses, spent, soll, ausgabe, ausgaben, ausgang, belastung, dépense, dépenses,
    cargo, cargos, debe, débito, gasto, gastos, egreso, saída, saídas, despesa, despesas`,
  credit: `credit, credits, credit amount, deposit, deposits, deposit amount, deposit amt, money in, paid in, cash in,
    inflow, in, cr, received, haben, einnahme, einnahmen, eingang, gutschrift, recette, recettes, abono, abonos,
    haber, crédito, ingreso, ingresos, entrada, entradas, receita, receitas`,
  currency: 'currency, currency code, ccy, währung, waehrung, devise, monnaie, moneda, divisa, moeda',
  category: 'category, category name, kategorie, catégorie, categoría',
  project: 'project, projekt, projet, proyecto, projeto',
  note: `note, notes, description, narration, particulars, details, memo, remarks, remark, comment, comments, notiz,
    verwendungszweck, beschreibung, bemerkung, buchungstext, libellé, concepto, descripción, nota, descrição,
    histórico, observação, payee, item, notizen, bezeichnung, kommentar, zweck, text`,
  name: `name, customer, customer name, full name, party, party name, client, client name, kunde, nom, nombre, nome,
    cliente`,
  phone: `phone, phone number, phone no, mobile, mobile number, mobile no, telephone, tel, cell, contact,
    contact number, whatsapp, telefon, handy, portable, teléfono, móvil, celular, telefone`,
  due: `opening due, due, dues, amount due, due amount, balance, opening balance, balance due, owes, baki, saldo,
    schulden, solde, dette, deuda, dívida, amount, betrag, montant, importe, valor`,
};

export const COMMON_TYPES: Record<RowType, string> = {
  income: `income, incomes, inc, credit, cr, c, deposit, in, cash in, money in, inflow, received, +, einnahme,
    einnahmen, eingang, gutschrift, haben, h, revenu, revenus, recette, ingreso, ingresos, abono, crédito, receita,
    entrada`,
  expense: `expense, expenses, exp, debit, dr, db, d, withdrawal, out, cash out, money out, outflow, spent, -, ausgabe,
    ausgaben, ausgang, belastung, soll, s, dépense, dépenses, gasto, gastos, egreso, cargo, débito, despesa, saída`,
  opening: `opening balance, starting balance, initial balance, balance brought forward, brought forward, balance b/f,
    anfangsbestand, anfangssaldo, startsaldo, eröffnungssaldo, saldovortrag, alter kontostand, solde initial,
    saldo inicial, saldo anterior`,
  transfer: `transfer, transfers, transfer in, transfer out, internal transfer, umbuchung, transfert, virement interne,
    traspaso, transferencia`,
};

/** What the last line of a list is called when it adds up the others. */
export const TOTAL_WORDS = `total, totals, grand total, subtotal, total due, sum, summe, gesamt, somme, suma, soma,
  total geral, total general, jumlah, jumla, toplam, tổng cộng, итого, всего, মোট, সর্বমোট, कुल, एकूण, மொத்தம், کل,
  المجموع, الإجمالي`;
