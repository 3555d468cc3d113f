// Also at `@ledger/shared/limits`, for code that should not wait for the schemas to load.

/** Money is an integer count of hundredths in every currency: this is 999,999,999.99. */
export const MAX_AMOUNT = 99_999_999_999;
/** Quantities are integer counts of thousandths: this is 999,999,999.999. */
export const MAX_QUANTITY = 999_999_999_999;

/** The longest text that each kind of field holds. */
export const MAX_LENGTH = { category: 40, name: 60, code: 40, phone: 30, address: 200, note: 500 } as const;
