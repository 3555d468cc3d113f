import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shopCurrencies } from '#/db/shop/cash/standing';
import type { ScreenProps } from '#/hooks/routes';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Screen } from '#/kit/layout/Screen';
import { dayPeriod } from '#/lib/time/days';
import { useSettings } from '#/stores/settings';
import { ProfitCards } from './ProfitCards';
import { ProfitPeriod } from './ProfitPeriod';

export function ProfitScreen({ route: { params } }: ScreenProps<'Profit'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { defaultCurrency } = useSettings();
  const [period, setPeriod] = useState(dayPeriod(params.date));
  const used = useRead(shopCurrencies);
  const others = used?.filter((currency) => currency !== defaultCurrency) ?? [];
  const currencies =
    others.length === used?.length && others.length > 0 ? others : [defaultCurrency, ...others];
  return (
    <Screen
      title={t('project.profit')}
      actions={
        <IconButton
          icon="report"
          label={t('reports.generate')}
          onPress={() => navigation.navigate('ReportPreview', { type: 'profit', period })}
        />
      }
    >
      <ProfitPeriod value={period} onChange={setPeriod} />
      {used &&
        currencies.map((currency) => <ProfitCards key={currency} period={period} currency={currency} />)}
    </Screen>
  );
}
