import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { readMonths } from '#/db/history/trends/pictures';
import { act } from '#/hooks/job';
import type { ScreenProps } from '#/hooks/routes';
import { useRead } from '#/hooks/useRead';
import { useSetting } from '#/hooks/useSetting';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { SelectField } from '#/kit/forms/SelectField';
import { Card } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { showToast } from '#/kit/overlays/Toast';
import { firstOfYear, yearPeriodFrom } from '#/lib/history/trends/periods';
import { shiftMonthByYears } from '#/lib/time/days';
import { saveFile, shareFile } from '#/platform/files/files';
import { useToday } from '#/platform/today';
import { BookTabs, ShopTabs } from '#/screens/history/controls/BookTabs';
import { monthTableCsv } from '#/services/reports/months/csv';
import { readBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { CurrencyChips } from './CurrencyChips';
import { MonthsPicture } from './MonthsPicture';
import { YearStepper } from './YearStepper';

/** A year by category or party and by month, as a PDF or a CSV file. */
export function MonthTableScreen({ route }: ScreenProps<'MonthTable'>) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { value: yearStart = 1, onChange: setYearStart } = useSetting('yearStart');
  const [scope, setScope] = useState(route.params.scope);
  const [wanted, setWanted] = useState(useSettings().defaultCurrency);
  const [moved, setMoved] = useState(0);
  const first = shiftMonthByYears(firstOfYear(useToday(), yearStart), moved);
  const found = useRead(readMonths, { scope, currency: wanted, first });
  const currency = found?.currency ?? wanted;
  const books = { scope, onChange: setScope };

  const preview = () =>
    navigation.navigate('ReportPreview', {
      type: 'months',
      book: scope,
      period: yearPeriodFrom(first),
      currency,
    });
  const makeFile = () => readBook(monthTableCsv, locale, { scope, currency }, first);
  async function save() {
    if (await saveFile(await makeFile(), t('files.folderHint'))) showToast(t('export.saved'));
  }
  const share = async () => shareFile(await makeFile());

  return (
    <Screen title={t('trends.table')} words={<BookTabs {...books} />}>
      <ShopTabs {...books} />
      {found && <CurrencyChips {...found} onChange={setWanted} />}
      <Card>
        <YearStepper first={first} onMove={(years) => setMoved(moved + years)} />
        {found && <MonthsPicture brief found={found} />}
      </Card>
      <SelectField
        label={t('trends.yearStart')}
        options={locale.monthNames.long.map((label, index) => ({ value: index + 1, label }))}
        value={yearStart}
        onChange={setYearStart}
      />
      <Button icon="report" label={t('reports.generate')} onPress={preview} />
      <Line wrap>
        <Button grow look="secondary" icon="save" label={t('trends.saveCsv')} onPress={() => act(save)} />
        <Button grow look="secondary" icon="share" label={t('trends.shareCsv')} onPress={() => act(share)} />
      </Line>
    </Screen>
  );
}
