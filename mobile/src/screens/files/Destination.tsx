import { CurrencyField } from '#/components/money/CurrencyField';
import { listWallets } from '#/db/money/wallets';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { walletNames } from '#/i18n/names/wallets';
import { Segments } from '#/kit/controls/Segments';
import { SelectField } from '#/kit/forms/SelectField';
import type { Answers } from '#/lib/files/import/questions';
import { cellOf } from '#/lib/files/import/rows';
import type { ImportFile } from '#/services/files/import/file';
import { newWalletName } from '#/services/files/import/wallets';

interface Props {
  file: ImportFile;
  answers: Answers;
  onChange: (changes: Partial<Answers>) => void;
}

/** What the rows get where the file does not say: their currency, and their wallet or kind of party. */
export function Destination({ file, answers, onChange }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { kind, table } = file;
  const { columns, currency, walletId, party } = answers;
  const wallets = (useRead(listWallets) ?? []).filter(({ archived }) => !archived);
  const someLack = (column: number | undefined) => table.rows.some((row) => !cellOf(row, column));

  return (
    <>
      {kind === 'transactions' && someLack(columns.wallet) && (
        <SelectField
          label={t('import.intoWallet')}
          value={walletId}
          onChange={(id) => onChange({ walletId: id })}
          options={[
            ...[...walletNames(locale, wallets)].map(([value, label]) => ({ value, label })),
            { value: null, label: t('import.newWallet', { name: newWalletName(file, locale) }) },
          ]}
        />
      )}
      {kind === 'customers' && someLack(columns.type) && (columns.toGet ?? columns.toGive) === undefined && (
        <Segments<Answers['party']>
          label={t('import.kind')}
          value={party}
          onChange={(chosen) => onChange({ party: chosen })}
          options={[
            { value: 'customer', label: t('files.customers') },
            { value: 'supplier', label: t('suppliers.title') },
          ]}
        />
      )}
      {table.rows.some((row) => !/^[A-Z]{3}$/.test(cellOf(row, columns.currency))) && (
        <CurrencyField
          label={t('import.defaultCurrency')}
          value={currency}
          onChange={(code) => onChange({ currency: code })}
        />
      )}
    </>
  );
}
