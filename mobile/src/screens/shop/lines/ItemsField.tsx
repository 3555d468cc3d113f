import type { Party } from '@ledger/shared';
import { Fragment, useState, type ReactNode } from 'react';
import { AmountField } from '#/components/money/AmountField';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import type { Form } from '#/kit/forms/form';
import { Card } from '#/kit/layout/Card';
import { Divider, Line } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { unlessRefused } from '#/lib/refusal';
import { linesTotal, type Line as Item } from '#/lib/shop/lines';
import { LineRow } from './LineRow';
import { OfferChips, RecentChips } from './OfferChips';
import { ProductSheet } from './ProductSheet';
import { readItems, typedLine, type ItemValues, type Offer } from './typedItems';

interface Props {
  form: Pick<Form<ItemValues>, 'values' | 'set' | 'field'>;
  party: Party;
  currency: string;
  /** A return has no discount of its own. If its sale has lines, it takes only `those`, and the sale sets its `worth`. */
  returning?: { those: Offer[] | null; worth: ((lines: readonly Item[]) => number) | null };
  /** This kind of record has no lines. Any that were typed are kept out of sight. */
  amountOnly?: boolean;
  /** The amount's field, which gives way to the first line. */
  children: ReactNode;
}

/** An amount, or the items that make it up. */
export function ItemsField({ form, party, currency, returning, amountOnly, children }: Props) {
  const locale = useLocale();
  const { t, money, numberStyle } = locale;
  const [picking, setPicking] = useState(false);
  const [newKey, setNewKey] = useState<number>();
  const { value: lines, onChange, error } = form.field('lines');
  const discount = returning ? '' : form.values.discount;
  const read = unlessRefused(() => readItems({ lines, discount }, numberStyle, currency));
  const gross = linesTotal(read?.lines ?? []);
  const total = read && unlessRefused(() => returning?.worth?.(read.lines) ?? gross - (read.discount ?? 0));

  function add(offer: Offer) {
    const key = Math.max(-1, newKey ?? -1, ...lines.map((line) => line.key)) + 1;
    setPicking(false);
    setNewKey(key);
    onChange([...lines, typedLine(locale, offer, key)]);
  }

  const more = returning?.those ? (
    <OfferChips offers={returning.those} taken={lines} onPick={add} />
  ) : (
    <>
      {lines.length > 0 && <RecentChips party={party} currency={currency} taken={lines} onPick={add} />}
      <Button look="link" icon="add" label={t('items.add')} onPress={() => setPicking(true)} />
    </>
  );
  return (
    <>
      {amountOnly || lines.length === 0 ? (
        <>
          {children}
          {!amountOnly && more}
        </>
      ) : (
        <Card>
          {lines.map((line) => (
            <Fragment key={line.key}>
              <LineRow
                line={line}
                currency={currency}
                isNew={line.key === newKey}
                refused={!!error}
                onChange={(changed) => onChange(lines.map((other) => (other === line ? changed : other)))}
                onRemove={() => onChange(lines.filter((other) => other !== line))}
              />
              <Divider />
            </Fragment>
          ))}
          {more}
          {!returning && (
            <AmountField label={t('ledger.discount')} currency={currency} {...form.field('discount')} />
          )}
          {returning && total !== null && total < gross && (
            <Line spread wrap accessible>
              <Text>{t('ledger.discount')}</Text>
              <Text>{money(gross - total, currency)}</Text>
            </Line>
          )}
          <Line spread wrap accessible testID="items-total">
            <Text variant="heading">{t('reports.total')}</Text>
            {total !== null && <Text variant="heading">{money(total, currency)}</Text>}
          </Line>
        </Card>
      )}
      {picking && (
        <ProductSheet party={party} currency={currency} onPick={add} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
