import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { JobProgress } from '#/components/JobProgress';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Stack } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { Notice } from '#/kit/layout/Status';
import { jobStore } from '#/stores/job';
import { space } from '#/theme';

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
