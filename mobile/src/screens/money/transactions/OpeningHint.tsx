import { useIsFocused } from '@react-navigation/native';
import { openingBalance } from '#/db/money/opening';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Notice } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';

/** What an opening balance is and, for a new one, what it will be added to. */
export function OpeningHint({
  walletId,
  currency,
  isNew,
}: {
  walletId: string;
  currency: string;
  isNew: boolean;
}) {
  const { t, money } = useLocale();
  const earlier = useRead(openingBalance, walletId, currency);
  // While the form closes after a save, the one just saved would be found.
  const adding = useIsFocused() && isNew;
  return (
    <>
      <Text tone="inkSoft">{t('transaction.openingHint')}</Text>
      {adding && !!earlier && (
        <Notice kind="warning" text={t('transaction.openingAdds', { amount: money(earlier, currency) })} />
      )}
    </>
  );
}
