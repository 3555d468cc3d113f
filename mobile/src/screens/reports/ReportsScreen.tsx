import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCurrencyOptions } from '#/components/money/CurrencyField';
import { CustomerField } from '#/components/shop/CustomerField';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { SelectField } from '#/kit/forms/SelectField';
import { Screen } from '#/kit/layout/Screen';
import { monthOf, monthPeriod } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { REPORT_TITLES } from '#/services/reports/contents';
import { REPORT_TYPES, type ReportType } from '#/services/reports/report';
import { useSettings } from '#/stores/settings';
import { RangeField } from './RangeField';

export function ReportsScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [type, setType] = useState<ReportType>('transactions');
  const [period, setPeriod] = useState(monthPeriod(monthOf(useToday())));
  const [currency, setCurrency] = useState<string>();
  const currencies = useCurrencyOptions(useSettings().defaultCurrency);
  const [customerId, setCustomerId] = useState<string | null>(null);
  const [tried, setTried] = useState(false);

  function generate() {
    if (type !== 'statement') navigation.navigate('ReportPreview', { type, period, currency });
    else if (customerId) navigation.navigate('ReportPreview', { type, period, customerId });
    else setTried(true);
  }

  return (
    <Screen title={t('reports.title')}>
      <SelectField
        label={t('common.type')}
        options={REPORT_TYPES.map((value) => ({ value, label: t(REPORT_TITLES[value]) }))}
        value={type}
        onChange={setType}
      />
      {type === 'statement' ? (
        <CustomerField
          party="any"
          value={customerId}
          onChange={setCustomerId}
          error={tried && !customerId ? t('reports.customerNeeded') : undefined}
        />
      ) : (
        <SelectField
          label={t('common.currency')}
          options={[{ value: undefined, label: t('history.any') }, ...currencies]}
          value={currency}
          onChange={setCurrency}
        />
      )}
      <RangeField value={period} onChange={setPeriod} />
      <Button icon="report" label={t('reports.generate')} onPress={generate} />
    </Screen>
  );
}
