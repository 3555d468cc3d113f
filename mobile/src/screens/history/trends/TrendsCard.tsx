import { useNavigation } from '@react-navigation/native';
import { readMonths } from '#/db/history/trends/pictures';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { firstOfPastYear } from '#/lib/history/trends/periods';
import { useToday } from '#/platform/today';
import { BookTabs, type BookChoice } from '#/screens/history/controls/BookTabs';
import { useSettings } from '#/stores/settings';
import { MonthsPicture } from './MonthsPicture';

/** The last twelve months of either book, and the way to the rest of Trends. */
export function TrendsCard(books: BookChoice) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { scope } = books;
  const { defaultCurrency: currency } = useSettings();
  const found = useRead(readMonths, { scope, currency, first: firstOfPastYear(useToday()) });
  return (
    <Card>
      <Line spread wrap>
        <BookTabs {...books} />
        <Button
          look="link"
          icon="trends"
          label={t('trends.title')}
          onPress={() => navigation.navigate('Trends', { scope })}
        />
      </Line>
      {found && <MonthsPicture brief found={found} />}
    </Card>
  );
}
