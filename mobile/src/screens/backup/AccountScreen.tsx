import { JobProgress } from '#/components/JobProgress';
import { readBackupState, type BackupState } from '#/db/backup/state';
import { act } from '#/hooks/job';
import { useRead } from '#/hooks/useRead';
import { useLocale, type MessageKey } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { Notice } from '#/kit/layout/Status';
import type { IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { isOverdue } from '#/services/backup/backup';
import { jobStore } from '#/stores/job';
import { sessionStore } from '#/stores/session';
import * as backups from './backupActions';
import { deleteAccount, signOut } from './sessionActions';
import { SignInButton } from './SignInButton';

interface ActionProps {
  says: MessageKey;
  icon: IconName;
  run: () => Promise<unknown>;
  look?: 'primary' | 'secondary' | 'danger';
}

function Action({ says, icon, run, look = 'secondary' }: ActionProps) {
  const { t } = useLocale();
  const busy = jobStore((state) => state.busy);
  return (
    <Button grow label={t(says)} icon={icon} look={look} disabled={busy} onPress={() => void act(run)} />
  );
}

function Hint({ says }: { says: MessageKey }) {
  return (
    <Text variant="caption" tone="inkSoft">
      {useLocale().t(says)}
    </Text>
  );
}

function warningOf(state: BackupState, signedIn: boolean): MessageKey | null {
  if (signedIn && state.backupSuspended) return 'backup.suspended';
  if (state.backupFailed) return 'backup.failed';
  return signedIn && state.lastBackupAt && isOverdue(state.lastBackupAt) ? 'backup.overdue' : null;
}

export function AccountScreen() {
  const { t, moment } = useLocale();
  const { session } = sessionStore();
  const state = useRead(readBackupState);
  if (!state) return <Screen title={t('account.title')} />;
  const { lastBackupAt, keptBook } = state;
  const warning = warningOf(state, session !== null);

  return (
    <Screen title={t('account.title')} footer={<JobProgress />}>
      {session?.email?.endsWith('@demo.invalid') && <Notice kind="warning" text={t('account.demo')} />}
      <Card rows={session !== null}>
        <Row
          leading={<Disc icon="customer" tone={session ? 'gainInk' : 'inkSoft'} />}
          title={t(session ? 'account.signedIn' : 'account.signedOut')}
          caption={session ? session.email : t('account.why')}
        />
        {!session && <SignInButton />}
      </Card>

      <SectionTitle title={t('backup.cloud')} />
      <Card>
        {warning && <Notice kind="warning" text={t(warning)} />}
        <Text>{lastBackupAt ? t('backup.last', { time: moment(lastBackupAt) }) : t('backup.noneYet')}</Text>
        <Hint says="backup.automatic" />
        <Line wrap>
          <Action
            says="backup.now"
            icon="backup"
            look={session ? 'primary' : undefined}
            run={backups.backUpNow}
          />
          <Action says="restore.action" icon="restore" run={backups.restoreFromCloud} />
        </Line>
      </Card>

      {keptBook && (
        <Card>
          <Row
            title={t('restore.keptBook')}
            caption={t('backup.records', { count: keptBook.records })}
            leading={<Disc icon="history" />}
          />
          <Action says="restore.undo" icon="undo" run={backups.restoreKeptBook} />
        </Card>
      )}

      <SectionTitle title={t('backup.file')} />
      <Card>
        <Hint says="backup.fileHint" />
        <Line wrap>
          <Action says="backup.saveFile" icon="save" run={backups.saveBackupFile} />
          <Action says="backup.shareFile" icon="share" run={backups.shareBackupFile} />
          <Action says="restore.fromFile" icon="import" run={backups.restoreFromFile} />
        </Line>
      </Card>

      {session && (
        <Card>
          <Action says="account.signOut" icon="signOut" run={() => signOut(session)} />
          <Action says="account.delete" icon="delete" look="danger" run={() => deleteAccount(session)} />
        </Card>
      )}
    </Screen>
  );
}
