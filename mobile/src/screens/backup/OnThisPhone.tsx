import { Fragment } from 'react';
import { listCopies, type Copy } from '#/db/backup/copies';
import { findKeptBook, type KeptBook } from '#/db/backup/swap';
import { act } from '#/hooks/job';
import { useAnswer } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Divider, Line } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { shelf } from '#/stores/book';
import { offerEraseKept } from './actions/erase';
import { restoreCopy, restoreKeptBook } from './actions/restore';
import { Action, Hint } from './parts';

const findBooks = async () => ({ copies: await listCopies(shelf.storage), kept: await findKeptBook(shelf) });

function CopyRow({ copy }: { copy: Copy }) {
  const { t, moment } = useLocale();
  const records = t('backup.records', { count: copy.summary.records });
  return (
    <Row
      title={moment(copy.summary.at)}
      caption={copy.database ? `${records} · ${t('restore.beforeUpdate')}` : records}
      end="next"
      onPress={() => void act(() => restoreCopy(copy))}
    />
  );
}

function KeptBookCard({ summary }: KeptBook) {
  const { t } = useLocale();
  return (
    <Card>
      <Row
        title={t('restore.keptBook')}
        caption={summary ? t('backup.records', { count: summary.records }) : t('restore.unreadable')}
        leading={<Disc icon="history" />}
      />
      <Line wrap>
        <Action says="restore.undo" icon="undo" run={restoreKeptBook} />
        <Action says="restore.eraseKept" icon="delete" look="danger" run={offerEraseKept} />
      </Line>
    </Card>
  );
}

/** The other books that this phone holds. It needs no open book. */
export function OnThisPhone() {
  const { t } = useLocale();
  const { copies = [], kept } = useAnswer('books on this phone', () => findBooks().catch(() => null)) ?? {};
  return (
    <>
      {copies.length > 0 && (
        <>
          <SectionTitle title={t('restore.copies')} />
          <Card rows>
            {copies.map((copy, index) => (
              <Fragment key={copy.file}>
                {index > 0 && <Divider />}
                <CopyRow copy={copy} />
              </Fragment>
            ))}
          </Card>
          <Hint says="restore.copiesHint" />
        </>
      )}
      {kept && <KeptBookCard {...kept} />}
    </>
  );
}
