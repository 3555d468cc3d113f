import { useEffect } from 'react';
import { riskOf } from '#/db/backup/risk';
import { readBackupState, type BackupState } from '#/db/backup/state';
import { useRead } from '#/hooks/useRead';
import { useLocale, type MessageKey } from '#/i18n';
import { Card } from '#/kit/layout/Card';
import { Line, Stack } from '#/kit/layout/Layout';
import { Notice } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { refreshCloud } from '#/services/backup/automatic';
import { jobStore } from '#/stores/job';
import { backUpNow } from './actions/backUp';
import { restoreFromCloud } from './actions/restore';
import { Action, Hint } from './parts';

function warningOf(state: BackupState, signedIn: boolean, behind: boolean): MessageKey | null {
  if (signedIn && state.backupSuspended) return 'backup.suspended';
  if (state.backupFailed) return 'backup.failed';
  return behind ? 'backup.overdue' : null;
}

export function CloudCard({ signedIn }: { signedIn: boolean }) {
  const { t, moment } = useLocale();
  const state = useRead(readBackupState);
  const behind = useRead(riskOf, false) === 'behind';
  const working = jobStore(({ work }) => work?.label === 'backup.working');
  useEffect(() => void refreshCloud(), []);
  if (!state) return null;
  const at = state.cloud?.at ?? state.lastBackupAt;
  const warning = warningOf({ ...state, backupFailed: state.backupFailed && !working }, signedIn, behind);
  return (
    <Card>
      {warning && <Notice kind="warning" text={t(warning)} />}
      <Stack gap="none">
        <Text>{at ? t('backup.last', { time: moment(at) }) : t('backup.noneYet')}</Text>
        {state.cloud && <Text tone="inkSoft">{t('backup.records', { count: state.cloud.records })}</Text>}
      </Stack>
      <Hint says="backup.automatic" />
      <Line wrap>
        <Action says="backup.now" icon="backup" look={signedIn ? 'primary' : undefined} run={backUpNow} />
        <Action says="restore.action" icon="restore" run={restoreFromCloud} />
      </Line>
    </Card>
  );
}
