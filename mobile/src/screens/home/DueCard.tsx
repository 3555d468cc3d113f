import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { HomeSummary } from '#/db/home/summary';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { SectionTitle } from '#/kit/layout/Card';
import { DueList } from '#/screens/money/repeats/DueList';

const MOST_ROWS = 3;

/** The first few of what is due and coming. Absent with none. */
export const DueCard = memo(function DueCard({ due }: Pick<HomeSummary, 'due'>) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (due.length === 0) return null;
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
});
