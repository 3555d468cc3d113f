import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCurrencyOptions } from '#/components/money/CurrencyField';
import { CustomerSheet } from '#/components/shop/CustomerField';
import { useLocale } from '#/i18n';
import { SelectField } from '#/kit/forms/SelectField';
import { SectionTitle } from '#/kit/layout/Card';
import { Screen } from '#/kit/layout/Screen';
import type { Scope } from '#/lib/history/filter';
import { monthOf, monthPeriod } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { TrendsCard } from '#/screens/history/trends/TrendsCard';
import type { ReportType } from '#/services/reports/report';
import { useSettings } from '#/stores/settings';
import { RangeField } from './RangeField';
import { ReportTiles } from './ReportTiles';

export function ReportsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [scope, setScope] = useState<Scope>('personal');
  const [period, setPeriod] = useState(monthPeriod(monthOf(useToday())));
  const [currency, setCurrency] = useState<string>();
  const currencies = useCurrencyOptions(useSettings().defaultCurrency);
  const [askingWhose, setAskingWhose] = useState(false);

  function open(type: ReportType | 'months') {
    if (type === 'statement') setAskingWhose(true);
    else if (type === 'months') navigation.navigate('MonthTable', { scope });
    else navigation.navigate('ReportPreview', { type, period, currency });
  }

  return (
    <Screen title={t('reports.title')}>
      <TrendsCard scope={scope} onChange={setScope} />
      <SectionTitle title={t('reports.generate')} />
      <RangeField value={period} onChange={setPeriod}>
        <SelectField
          label={t('common.currency')}
          options={[{ value: undefined, label: t('history.any') }, ...currencies]}
          value={currency}
          onChange={setCurrency}
        />
      </RangeField>
      <ReportTiles onOpen={open} />
      {askingWhose && (
        <CustomerSheet
          party="any"
          value={null}
          onChange={(customerId) =>
            navigation.navigate('ReportPreview', { type: 'statement', period, customerId })
          }
          onClose={() => setAskingWhose(false)}
        />
      )}
    </Screen>
  );
}
