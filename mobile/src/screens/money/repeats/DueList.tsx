import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import type { Due } from '#/db/home/due';
import type { ComingDue } from '#/db/shop/dues/coming';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { nearDay } from '#/i18n/nearDay';
import { Card } from '#/kit/layout/Card';
import { Divider } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Amount } from '#/kit/text/Amount';
import { useToday } from '#/platform/today';
import { DueRepeatRow } from './DueRepeatRow';

function BillRow({ bill: { customerId, party, name, amount, currency, dueDate } }: { bill: ComingDue }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const way = locale.t(party === 'supplier' ? 'suppliers.willGive' : 'cash.willGet');
  const facts = [way, nearDay(locale, dueDate, useToday())];
  return (
    <Row
      leading={<Disc icon="customer" />}
      title={name}
      caption={joinFacts(locale, facts)}
      label={[name, ...facts, locale.money(amount, currency)].join(', ')}
      trailing={<Amount value={amount} currency={currency} />}
      onPress={() => navigation.navigate('CustomerDetail', { id: customerId })}
    />
  );
}

export const DueRow = ({ due }: { due: Due }) =>
  'bill' in due ? <BillRow bill={due.bill} /> : <DueRepeatRow repeat={due.repeat} />;

export function DueList({ due }: { due: Due[] }) {
  return (
    <Card rows>
      {due.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          <DueRow due={row} />
        </Fragment>
      ))}
    </Card>
  );
}
