import { useState } from 'react';
import type { Db } from '#/db/book';
import { pageDeletions, type Deletion } from '#/db/deletions/list';
import { usePages } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { List } from '#/kit/layout/List';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { DeletionSheet } from './DeletionSheet';
import { describe } from './describe';

const unfiltered = (db: Db, _filter: null, from: number | null) => pageDeletions(db, from);

export function RecentlyDeletedScreen() {
  const locale = useLocale();
  const { t } = locale;
  const deletions = usePages(unfiltered, null);
  const [opened, setOpened] = useState<Deletion | null>(null);

  return (
    <Screen list title={t('deleted.title')}>
      <List
        header={
          <Text variant="label" tone="inkSoft">
            {t('deleted.untilBackup')}
          </Text>
        }
        rows={deletions.rows}
        onEndReached={deletions.loadMore}
        keyOf={({ stamp }) => String(stamp)}
        empty={<EmptyState text={t('deleted.empty')} />}
        renderRow={(deletion) => {
          const { icon, name, caption } = describe(locale, deletion);
          return (
            <Row
              leading={<Disc icon={icon} />}
              title={name}
              caption={caption}
              end="next"
              onPress={() => setOpened(deletion)}
            />
          );
        }}
      />
      {opened && <DeletionSheet deletion={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
