import { StandingSegments } from '#/components/money/StandingSegments';
import { typeOptions } from '#/components/money/TypeSegments';
import type { FormStart } from '#/db/money/formStart';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import type { Form } from '#/kit/forms/form';
import { Text } from '#/kit/text/Text';
import { OpeningHint } from './OpeningHint';
import type { Mode, Preset, Values } from './values';

interface Props {
  form: Form<Values>;
  start: FormStart;
  preset: Preset;
  isNew: boolean;
}

/** Expense, income or, once there are two wallets, transfer. An opening balance has its sign here, and an imported refund stays one. */
export function ModeField({ form, start: { stored, transfer, wallets }, preset, isNew }: Props) {
  const locale = useLocale();
  const { mode, walletId, currency } = form.values;
  const several = wallets.filter(({ archived }) => !archived).length > 1;

  if (stored?.opening ?? preset.opening) {
    return (
      <>
        <OpeningHint walletId={walletId} currency={currency} isNew={isNew} />
        {(several || preset.walletId || stored?.type === 'expense') && (
          <StandingSegments
            value={mode === 'expense' ? 'owe' : 'have'}
            onChange={(standing) => form.set({ mode: standing === 'owe' ? 'expense' : 'income' })}
          />
        )}
      </>
    );
  }
  if (stored?.mark === 'refund')
    return (
      <Text variant="label" tone="inkSoft">
        {locale.t('refund.hint')}
      </Text>
    );
  if (transfer && !isNew) return null;

  const transfers = isNew && (several || preset.transfer || transfer);
  const third = transfers ? [{ value: 'transfer' as const, label: locale.t('transfer.one') }] : [];
  return (
    <Segments<Mode>
      label={locale.t('common.type')}
      options={[...typeOptions(locale), ...third]}
      {...form.field('mode')}
    />
  );
}
