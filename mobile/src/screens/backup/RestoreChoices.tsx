import { useState } from 'react';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Card } from '#/kit/layout/Card';
import { restoreFromCloud, restoreFromFile } from './actions/restore';
import { OnThisPhone } from './OnThisPhone';
import { Action } from './parts';

/** Every way to get a book back, for where no book is open. */
export function RestoreChoices() {
  return (
    <>
      <OnThisPhone />
      <Card>
        <Action says="restore.fromCloud" icon="restore" run={restoreFromCloud} />
        <Action says="restore.fromFile" icon="import" run={restoreFromFile} />
      </Card>
    </>
  );
}

/** For the first screen, where most people have nothing to restore. */
export function RestoreLink() {
  const { t } = useLocale();
  const [shown, setShown] = useState(false);
  if (shown) return <RestoreChoices />;
  return <Button look="link" label={t('restore.choose')} onPress={() => setShown(true)} />;
}
