import { dueAndComing } from '#/db/home/due';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { useToday } from '#/platform/today';
import { DueRow } from './DueList';

export function DueScreen() {
  const { t } = useLocale();
  const due = useRead(dueAndComing, useToday());
  return (
    <Screen title={t('repeat.due')} list>
      <List
        rows={due}
        keyOf={({ key }) => key}
        renderRow={(row) => <DueRow due={row} />}
        empty={<EmptyState text={t('repeat.nothingDue')} />}
      />
    </Screen>
  );
}
