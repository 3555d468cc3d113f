import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { readComparison, readMonths } from '#/db/history/trends/pictures';
import { useCategories } from '#/hooks/money/useCategories';
import type { ScreenProps } from '#/hooks/routes';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Card } from '#/kit/layout/Card';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { firstOfPastYear } from '#/lib/history/trends/periods';
import { shiftMonthByYears } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { BookTabs, ShopTabs } from '#/screens/history/controls/BookTabs';
import { useGroups } from '#/screens/history/useChoices';
import { SCOPE_WORDS } from '#/screens/history/words';
import { useSettings } from '#/stores/settings';
import { ComparisonCard } from './ComparisonCard';
import { CurrencyChips } from './CurrencyChips';
import { GroupCard } from './GroupCard';
import { MonthsPicture } from './MonthsPicture';
import { RisesCard } from './RisesCard';
import { YearStepper } from './YearStepper';

export function TrendsScreen({ route }: ScreenProps<'Trends'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = useToday();
  const [scope, setScope] = useState(route.params?.scope ?? 'personal');
  const [currency, setCurrency] = useState(useSettings().defaultCurrency);
  const [moved, setMoved] = useState(0);
  const first = shiftMonthByYears(firstOfPastYear(today), moved);
  const move = (years: number) => setMoved(moved + years);

  const months = useRead(readMonths, { scope, currency, first });
  const comparison = useRead(readComparison, { scope, currency }, today);
  const groups = useGroups(scope, useCategories());
  const firstId = comparison?.largestId ?? groups[0]?.value;
  const books = { scope, onChange: setScope };

  return (
    <Screen title={t('trends.title')} words={<BookTabs {...books} />}>
      <ShopTabs {...books} />
      {months?.currencies.length === 0 && <EmptyState text={t('trends.empty')} />}
      {months?.scope === scope && months.currencies.length > 0 && (
        <>
          <CurrencyChips {...months} onChange={setCurrency} />
          <Card>
            <YearStepper first={months.first} onMove={move} />
            <MonthsPicture found={months} />
          </Card>
          {comparison?.scope === scope && (
            <>
              <ComparisonCard found={comparison} />
              <RisesCard found={comparison} groups={groups} />
              {firstId !== undefined && (
                <GroupCard
                  asked={{ scope, currency, first }}
                  groups={groups}
                  firstId={firstId}
                  onMove={move}
                />
              )}
              <Row
                card
                leading={<Disc icon="table" />}
                title={t('trends.table')}
                caption={t(SCOPE_WORDS[scope].byGroup)}
                end="next"
                onPress={() => navigation.navigate('MonthTable', { scope })}
              />
            </>
          )}
        </>
      )}
    </Screen>
  );
}
