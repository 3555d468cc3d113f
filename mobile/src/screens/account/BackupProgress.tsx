import { StyleSheet } from 'react-native';
import { Line, Stack } from '../../components/Layout';
import { ProgressBar } from '../../components/Status';
import { Text } from '../../components/Text';
import { useLocale } from '../../i18n';
import { backupJobStore } from '../../stores/backupJob';
import { space } from '../../theme';

/** What the running sign-in, backup or restore is doing; nothing when there is none. */
export function BackupProgress() {
  const { t, percent } = useLocale();
  const work = backupJobStore((state) => state.work);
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
