import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { setArchived, type CustomerStanding } from '#/db/shop/customers';
import { attempt, attemptWrite, offerUndo } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { balanceText, standingWord } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { nearDay } from '#/i18n/nearDay';
import { Button } from '#/kit/controls/Button';
import { ArchiveButton } from '#/kit/forms/ArchiveButton';
import { Card } from '#/kit/layout/Card';
import { Divider, Line, Stack } from '#/kit/layout/Layout';
import { Badge } from '#/kit/layout/Status';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { dayOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { callPhone } from '#/services/shop/messages';
import { space } from '#/theme';

function Actions({
  customer: { id, party, phone, balance, ahead, archived },
}: {
  customer: CustomerStanding;
}) {
  const { t } = forParty(useLocale(), party);
  const navigation = useNavigation();
  async function toggleArchived() {
    const done = await attemptWrite(setArchived, id, !archived);
    if (done && !archived) offerUndo(t('ledger.customerArchived'), setArchived, id, false);
  }
  const mayRemind = party === 'customer' && balance - ahead > 0;
  if (!phone && !mayRemind && balance !== 0) return null;
  return (
    <>
      <Divider />
      <Line wrap style={styles.actions}>
        {phone && (
          <Button
            grow
            look="link"
            icon="call"
            label={t('ledger.call')}
            onPress={() => void attempt(() => callPhone(phone))}
          />
        )}
        {mayRemind && (
          <Button
            grow
            look="link"
            icon="remind"
            label={t('ledger.remind')}
            onPress={() => navigation.navigate('CustomerMessage', { customerId: id })}
          />
        )}
        {balance === 0 && <ArchiveButton look="link" archived={archived} onToggle={toggleArchived} />}
      </Line>
    </>
  );
}

/** What the customer owes, and the ways to reach them. */
export function StandingCard({ customer }: { customer: CustomerStanding }) {
  const locale = forParty(useLocale(), customer.party);
  const { t, money } = locale;
  const today = useToday();
  const { balance, ahead, currency, overdue, phone, creditLimit, remindedAt, note } = customer;
  const tone = balance < 0 ? 'gainInk' : 'ink';
  const facts = [
    phone && locale.phone(phone),
    creditLimit && t('ledger.limitIs', { amount: money(creditLimit, currency) }),
    remindedAt && t('ledger.lastReminded', { day: nearDay(locale, dayOf(remindedAt), today) }),
  ];

  return (
    <Card rows>
      <Stack gap="xs" style={styles.standing}>
        <Line spread wrap>
          <Text variant="label" tone="inkSoft">
            {t('ledger.outstanding')}
          </Text>
          {overdue > 0 && (
            <Badge tone="lossInk" text={t('ledger.amountOverdue', { amount: money(overdue, currency) })} />
          )}
          {customer.archived && <Badge text={t('ledger.archived')} />}
        </Line>
        <Line wrap accessible testID="customer-balance" style={styles.balance}>
          <Amount value={Math.abs(balance)} currency={currency} variant="balance" tone={tone} />
          <Text variant="heading" tone={tone}>
            {standingWord(locale, balance)}
          </Text>
        </Line>
        {ahead !== 0 && (
          <Text variant="label">
            {t('ledger.ahead', {
              amount: money(Math.abs(ahead), currency),
              balance: balanceText(locale, balance - ahead, currency),
            })}
          </Text>
        )}
        {[joinFacts(locale, facts), note].filter(Boolean).map((text, index) => (
          <Text key={index} numberOfLines={4} variant="caption" tone="inkSoft">
            {text}
          </Text>
        ))}
      </Stack>
      <Actions customer={customer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  standing: { paddingTop: space.sm, paddingBottom: space.md },
  balance: { alignItems: 'baseline', rowGap: 0 },
  actions: { rowGap: 0, marginBottom: -space.xs },
});
