import { ageing } from '#/db/shop/dues/ageing';
import { ledgerDues } from '#/db/shop/dues';
import type { ScreenProps } from '#/hooks/routes';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { Figure } from '#/kit/text/Amount';
import { TRADE } from '#/lib/shop/figures';
import { useToday } from '#/platform/today';
import { AgeingCard } from './AgeingCard';
import { FigureLines } from './FigureLines';
import { allTimeFigures, splitFigures, tradeFigures } from './figures';

export function DuesScreen({ route: { params } }: ScreenProps<'Dues'>) {
  const { t } = useLocale();
  const { currency, party } = params;
  const today = useToday();
  const dues = useRead(ledgerDues, today, party)?.find((one) => one.currency === currency);
  const aged = useRead(ageing, currency, today, party);
  return (
    <Screen title={t('ledger.duesIn', { currency })}>
      {dues && (
        <>
          <Card>
            <FigureLines figures={allTimeFigures(dues.allTime)} {...params} />
            <Divider />
            <Figure
              label={t('ledger.outstanding')}
              value={TRADE.balanceOf(dues.allTime)}
              currency={currency}
              variant="heading"
            />
            <FigureLines figures={splitFigures(dues)} {...params} />
          </Card>
          <Card>
            <SectionTitle title={t('common.today')} />
            <FigureLines figures={tradeFigures(dues.day)} {...params} />
            <Divider />
            <SectionTitle title={t('common.thisMonth')} />
            <FigureLines figures={tradeFigures(dues.month)} {...params} />
          </Card>
          {aged && <AgeingCard aged={aged} owed={dues.toCollect} {...params} />}
        </>
      )}
    </Screen>
  );
}
