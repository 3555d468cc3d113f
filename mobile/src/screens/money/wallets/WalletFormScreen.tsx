import { MAX_LENGTH, WALLET_KINDS, type Scope, type Wallet } from '@ledger/shared';
import { AmountField } from '#/components/money/AmountField';
import { CurrencyField } from '#/components/money/CurrencyField';
import { StandingSegments } from '#/components/money/StandingSegments';
import { rememberCurrency } from '#/db/money/formStart';
import { addOpening } from '#/db/money/save';
import { saveWallet } from '#/db/money/wallets';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRecord } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { KIND_NAMES, walletName } from '#/i18n/names/wallets';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Field, TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { readBalance, type Standing } from '#/lib/money/balance';
import { accepted, readText } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { WalletActions } from './WalletActions';

export function WalletFormScreen({ route: { params = {} } }: ScreenProps<'WalletForm'>) {
  const stored = useRecord('wallets', params.id);
  return stored === undefined ? null : (
    <WalletForm stored={stored} scope={stored?.scope ?? params.scope ?? 'personal'} />
  );
}

function WalletForm({ stored, scope }: { stored: Wallet | null; scope: Scope }) {
  const locale = useLocale();
  const { t } = locale;
  const form = useForm({
    kind: stored?.kind ?? 'bank',
    name: stored?.name ?? '',
    opening: '',
    standing: null as Standing | null,
    currency: useSettings().defaultCurrency,
  });
  const { kind, name, opening, currency } = form.values;
  const standing = form.values.standing ?? (kind === 'card' || kind === 'loan' ? 'owe' : 'have');

  async function save() {
    const details = {
      kind,
      scope,
      name: accepted('name', readText(name.replace(/\s+/g, ' '), MAX_LENGTH.name)) || null,
    };
    const balance = opening.trim()
      ? accepted('opening', readBalance(opening, standing, locale.numberStyle, currency))
      : 0;
    await writeBook(async (db) => {
      const walletId = await saveWallet(db, stored?.id, details, (wallet) => walletName(locale, wallet));
      if (stored) return;
      await addOpening(db, { walletId, currency, balance, date: today() });
      await rememberCurrency(db, { walletId, currency });
    });
    form.close();
  }

  return (
    <FormScreen title={t(stored ? 'wallet.edit' : 'wallet.add')} form={form} onSave={save}>
      <Field label={t('common.type')}>
        <Chips>
          {WALLET_KINDS.map((one) => (
            <Chip
              key={one}
              icon={one}
              text={t(KIND_NAMES[one])}
              selected={one === kind}
              onPress={() => form.set({ kind: one })}
            />
          ))}
        </Chips>
      </Field>
      <TextField
        label={t('common.name')}
        hint={t('wallet.nameHint', { name: walletName(locale, { kind, scope, name: null }) })}
        {...form.field('name')}
      />
      {stored ? (
        <WalletActions wallet={stored} form={form} />
      ) : (
        <>
          <AmountField
            label={t('transaction.opening')}
            currency={currency}
            hint={kind === 'loan' ? t('wallet.loanHint') : undefined}
            {...form.field('opening')}
          />
          <StandingSegments {...form.field('standing')} value={standing} />
          <CurrencyField {...form.field('currency')} />
        </>
      )}
    </FormScreen>
  );
}
