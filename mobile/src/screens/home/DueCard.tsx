import { useNavigation } from '@react-navigation/native';
import { dueAndComing } from '#/db/home/due';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { SectionTitle } from '#/kit/layout/Card';
import { useToday } from '#/platform/today';
import { DueList } from '#/screens/money/repeats/DueList';

const MOST_ROWS = 3;

/** The first few of what is due and coming. Absent with none. */
export function DueCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const due = useRead(dueAndComing, useToday());
  if (!due?.length) return null;
  return (
    <>
      <SectionTitle title={t('repeat.due')} />
      <DueList due={due.slice(0, MOST_ROWS)} />
      {due.length > MOST_ROWS && (
        <Button
          look="link"
          label={t('repeat.seeAll', { number: due.length })}
          onPress={() => navigation.navigate('Due')}
        />
      )}
    </>
  );
}
