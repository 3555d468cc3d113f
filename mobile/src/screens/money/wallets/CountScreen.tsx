import { AmountCard } from '#/components/money/AmountField';
import { StandingSegments } from '#/components/money/StandingSegments';
import type { OfferedWallet } from '#/db/money/formStart';
import { balanceOn, countWallet } from '#/db/money/save';
import { useFormStart } from '#/hooks/money/useFormStart';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Card } from '#/kit/layout/Card';
import { showToast } from '#/kit/overlays/Toast';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { readBalance, type Standing } from '#/lib/money/balance';
import { accepted, Refusal } from '#/lib/refusal';
import { useToday } from '#/platform/today';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';

export function CountScreen({ route: { params } }: ScreenProps<'Count'>) {
  const wallet = useFormStart()?.wallets.find(({ id }) => id === params.walletId);
  return wallet ? <CountForm wallet={wallet} /> : null;
}

function CountForm({ wallet }: { wallet: OfferedWallet }) {
  const { t, numberStyle } = useLocale();
  const { defaultCurrency } = useSettings();
  const form = useForm({
    amount: '',
    currency: wallet.currency ?? defaultCurrency,
    standing: null as Standing | null,
  });
  const { amount, currency } = form.values;
  const held = { walletId: wallet.id, currency, date: useToday() };
  const expected = useRead(balanceOn, held) ?? 0;

  // Notes in a pocket are never a debt, even when the book has slipped below zero.
  const canOwe = wallet.kind !== 'cash';
  const standing =
    form.values.standing ??
    (canOwe && (expected < 0 || (expected === 0 && wallet.kind === 'card')) ? 'owe' : 'have');
  const counted = readBalance(amount, standing, numberStyle, currency);

  async function save() {
    const booked = await writeBook(countWallet, { ...held, balance: accepted('amount', counted) });
    form.close();
    if (!booked) showToast(t('count.agrees'));
  }

  return (
    <FormScreen title={t('count.title')} form={form} onSave={save}>
      {canOwe && <StandingSegments {...form.field('standing')} value={standing} />}
      <AmountCard
        label={t('count.real')}
        {...form.field('amount')}
        currency={currency}
        onCurrencyChange={(picked) => form.set({ currency: picked })}
        autoFocus
        onSubmit={() => void form.run(save)}
      />
      <Card>
        <Figure label={t('count.expected')} value={expected} currency={currency} />
        {!(counted instanceof Refusal) && (
          <Figure label={t('count.difference')} value={counted - expected} currency={currency} signed />
        )}
        <Text variant="label" tone="inkSoft">
          {t('count.hint')}
        </Text>
      </Card>
    </FormScreen>
  );
}
