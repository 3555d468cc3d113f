import { useState } from 'react';
import type { Db } from '#/db/book';
import { changeCustomer, type CustomerStanding } from '#/db/shop/customers';
import { canSwapKinds, otherParty, turnRound } from '#/db/shop/turnRound';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { balanceText } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { Button } from '#/kit/controls/Button';
import type { Form } from '#/kit/forms/form';
import { Row } from '#/kit/layout/Row';
import { Sheet } from '#/kit/overlays/Sheet';
import { writeBook } from '#/stores/book';
import { readCustomer, type CustomerValues } from './customerValues';

interface Props {
  customer: CustomerStanding;
  form: Form<CustomerValues>;
}

/** Only she knows whether a supplier's goods were written as sales or as money received, so she picks the result. */
export function TurnRoundButton({ customer: { id, party, balance, currency, entryCount }, form }: Props) {
  const locale = useLocale();
  const [now, turned] = [forParty(locale, party), forParty(locale, otherParty(party))];
  const [asking, setAsking] = useState(false);
  const canSwap = useRead(canSwapKinds, id);
  const ways = (balance < 0 ? [true, false] : [false, true]).filter((swap) => canSwap || !swap);

  function turn(swap: boolean) {
    setAsking(false);
    void form.run(async () => {
      const details = readCustomer(form.values, locale.numberStyle);
      await writeBook((db: Db) => changeCustomer(db, id, details).then(() => turnRound(db, id, swap)));
      form.close();
    });
  }

  return (
    <>
      <Button
        look="secondary"
        icon="sort"
        label={now.t('ledger.turnRound')}
        onPress={() => (entryCount ? setAsking(true) : turn(false))}
      />
      {asking && canSwap !== undefined && (
        <Sheet
          title={now.t(canSwap ? 'ledger.turnQuestion' : 'ledger.turnRound')}
          onClose={() => setAsking(false)}
        >
          {ways.map((swap) => (
            <Row
              card
              key={String(swap)}
              title={balanceText(turned, swap ? -balance : balance, currency)}
              caption={locale.t('ledger.becomes', {
                before: now.t(swap ? 'ledger.payment' : 'ledger.creditSale'),
                after: turned.t('ledger.creditSale'),
              })}
              end="next"
              onPress={() => turn(swap)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
