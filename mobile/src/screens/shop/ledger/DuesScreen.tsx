import { ageing } from '#/db/shop/ageing';
import { ledgerDues } from '#/db/shop/dues';
import type { ScreenProps } from '#/hooks/routes';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { TRADE } from '#/lib/shop/figures';
import { useToday } from '#/platform/today';
import { AgeingCard } from './AgeingCard';
import { FigureLines } from './FigureLines';
import { allTimeFigures, splitFigures, tradeFigures } from './figures';

export function DuesScreen({ route: { params } }: ScreenProps<'Dues'>) {
  const { t } = useLocale();
  const { currency } = params;
  const today = useToday();
  const dues = useRead(ledgerDues, today)?.find((one) => one.currency === currency);
  const aged = useRead(ageing, currency, today);
  return (
    <Screen title={t('ledger.duesIn', { currency })}>
      {dues && (
        <>
          <Card>
            <FigureLines figures={allTimeFigures(dues.allTime)} currency={currency} />
            <Divider />
            <Figure
              label={t('ledger.outstanding')}
              value={TRADE.balanceOf(dues.allTime)}
              currency={currency}
              variant="heading"
            />
            <FigureLines figures={splitFigures(dues)} currency={currency} />
            {dues.allTime.reduced > 0 && (
              <Text variant="caption" tone="inkSoft">
                {t('ledger.reducedHint')}
              </Text>
            )}
          </Card>
          <Card>
            <SectionTitle title={t('common.today')} />
            <FigureLines figures={tradeFigures(dues.day)} currency={currency} />
            <Divider />
            <SectionTitle title={t('common.thisMonth')} />
            <FigureLines figures={tradeFigures(dues.month)} currency={currency} />
          </Card>
          {aged && <AgeingCard aged={aged} currency={currency} />}
        </>
      )}
    </Screen>
  );
}
