import { entryBeforeOpening, type DatedEntry } from '#/db/shop/openings';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Notice } from '#/kit/layout/Status';

/** A payment dated before the due that it pays would open the statement with an advance that never was. */
export function OpeningOrderNotice(entry: DatedEntry) {
  const { t, day } = useLocale();
  const days = useRead(entryBeforeOpening, entry);
  if (!days) return null;
  return (
    <Notice
      kind="warning"
      text={t('ledger.beforeOpening', { entry: day(days.entry), opening: day(days.opening) })}
    />
  );
}
