import type { CustomerStanding } from '#/db/shop/customers';
import { attempt } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { balanceText } from '#/i18n/names/shop';
import { IconButton } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { Line, Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { spacedInternationalPhone } from '#/lib/shop/phone';
import { callPhone } from '#/services/shop/messages';
import { usePhoneCountry } from '#/stores/settings';

/** Who the message goes to, and what the sender should know before it does. */
export function Recipient({ customer }: { customer: CustomerStanding }) {
  const locale = useLocale();
  const { t } = locale;
  const country = usePhoneCountry();
  const { name, phone, currency, remindedAt } = customer;
  const balance = customer.balance - customer.ahead;
  const fullNumber = phone && spacedInternationalPhone(phone, country);
  const remarks = [
    !phone && t('messages.noPhone'),
    phone && !fullNumber && t('messages.phoneIncomplete'),
    remindedAt && t('messages.remindedAt', { date: locale.moment(remindedAt) }),
  ];
  return (
    <Card>
      <Line>
        <Stack grow gap="none">
          <Text variant="heading">{name}</Text>
          {phone && <Text>{locale.phone(fullNumber ?? phone)}</Text>}
          <Text tone={balance > 0 ? 'lossInk' : 'gainInk'}>{balanceText(locale, balance, currency)}</Text>
          {remarks.filter(Boolean).map((remark) => (
            <Text key={String(remark)} variant="caption" tone="inkSoft">
              {remark}
            </Text>
          ))}
        </Stack>
        {phone && (
          <IconButton
            icon="call"
            tone="actionInk"
            label={t('ledger.call')}
            onPress={() => void attempt(() => callPhone(phone))}
          />
        )}
      </Line>
    </Card>
  );
}
