import { JobProgress } from '#/components/JobProgress';
import { useLocale } from '#/i18n';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { Notice } from '#/kit/layout/Status';
import { sessionStore } from '#/stores/session';
import { saveBackupFile, shareBackupFile } from './actions/backUp';
import { offerErase } from './actions/erase';
import { restoreFromFile } from './actions/restore';
import { deleteAccount, signOut, signOutOthers } from './actions/session';
import { CloudCard } from './CloudCard';
import { OnThisPhone } from './OnThisPhone';
import { Action, Hint } from './parts';
import { DamageLine } from './RiskLine';
import { SignInButton } from './SignInButton';

export function AccountScreen() {
  const { t } = useLocale();
  const { session } = sessionStore();
  return (
    <Screen title={t('account.title')} footer={<JobProgress />}>
      <DamageLine />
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
      <CloudCard signedIn={session !== null} />
      <OnThisPhone />

      <SectionTitle title={t('backup.file')} />
      <Card>
        <Hint says="backup.fileHint" />
        <Line wrap>
          <Action says="backup.saveFile" icon="save" run={saveBackupFile} />
          <Action says="backup.shareFile" icon="share" run={shareBackupFile} />
          <Action says="restore.fromFile" icon="import" run={restoreFromFile} />
        </Line>
      </Card>

      <Card>
        {session && (
          <>
            <Action says="account.signOut" icon="signOut" run={() => signOut(session)} />
            <Action says="account.signOutOthers" icon="lock" run={() => signOutOthers(session)} />
            <Action says="account.delete" icon="delete" look="danger" run={() => deleteAccount(session)} />
          </>
        )}
        <Action says="account.wipe" icon="delete" look="danger" run={offerErase} />
      </Card>
    </Screen>
  );
}
