import { useNavigation } from '@react-navigation/native';
import { attempt } from '#/hooks/actions';
import type { ScreenProps } from '#/hooks/routes';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { openMessage } from '#/services/shop/messages';
import { cashReceiptText } from '#/services/shop/messageText';
import { useSettings } from '#/stores/settings';

/** A passer-by has no number in the book, so the receipt goes to whichever app she picks. */
export function CashReceiptScreen({ route: { params } }: ScreenProps<'CashReceipt'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const text = useRead(cashReceiptText, useSettings(), params.transactionId);
  return (
    <Screen title={t('messages.receipt')}>
      {text === null && <EmptyState text={t('error.recordGone')} />}
      {text && (
        <>
          <Card>
            <Text>{text}</Text>
          </Card>
          <Line wrap>
            <Button
              grow
              look="secondary"
              icon="report"
              label={t('messages.receiptPdf')}
              onPress={() => navigation.navigate('ReceiptPreview', params)}
            />
            <Button
              grow
              icon="share"
              label={t('reports.share')}
              onPress={() => void attempt(() => openMessage('share', { phone: null }, text))}
            />
          </Line>
        </>
      )}
    </Screen>
  );
}
