import { StyleSheet } from 'react-native';
import { Line, Stack } from './Layout';
import { ProgressBar } from './Status';
import { Text } from './Text';
import { useLocale } from '../i18n';
import { jobStore } from '../stores/job';
import { space } from '../theme';

/** What the running job is doing; nothing when there is none. */
export function JobProgress() {
  const { t, percent } = useLocale();
  const work = jobStore((state) => state.work);
  if (!work) return null;
  return (
    <Stack gap="sm" style={styles.progress}>
      <Line spread wrap>
        <Text variant="label">{t(work.label)}</Text>
        {work.done > 0 && <Text variant="label">{percent(Math.floor(work.done * 100))}</Text>}
      </Line>
      <ProgressBar label={t(work.label)} share={work.done} tone="actionFill" />
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { padding: space.lg } });
