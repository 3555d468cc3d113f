import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Notice } from '../../components/Status';
import { useLocale } from '../../i18n';
import { jobStore } from '../../stores/job';
import { space } from '../../theme';
import { JobProgress } from '../../components/JobProgress';

interface Props {
  error: string | undefined;
  /** The step's main action. */
  action?: { label: string; onPress: () => void; disabled?: boolean };
  list?: boolean;
  children: ReactNode;
}

/** One step of an import, with its failure, progress and main action always in view. */
export function StepFrame({ error, action, list, children }: Props) {
  const { t } = useLocale();
  const busy = jobStore((state) => state.busy);
  const footer = (
    <>
      <JobProgress />
      {(error || action) && (
        <Stack style={styles.footer}>
          {error && <Notice kind="error" text={error} />}
          {action && <Button {...action} disabled={busy || action.disabled} />}
        </Stack>
      )}
    </>
  );
  return (
    <Screen title={t('import.title')} list={list} footer={footer}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: space.lg, paddingVertical: space.md } });
