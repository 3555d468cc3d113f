import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { riskToShow, type Risk } from '#/db/backup/risk';
import { writeBackupState } from '#/db/backup/state';
import { attemptWrite } from '#/hooks/actions';
import { useRead } from '#/hooks/useRead';
import { useLocale, type MessageKey } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Touch } from '#/kit/controls/Touch';
import { Line } from '#/kit/layout/Layout';
import { Icon, type IconName } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { now } from '#/lib/time/clock';
import { useToday } from '#/platform/today';
import { healthStore, startRecovery, useInSample } from '#/stores/book';
import { jobStore } from '#/stores/job';
import { sessionStore } from '#/stores/session';
import { radius, size, space, tint, useColors, type ColorName } from '#/theme';

const RISKS: Record<Risk, MessageKey> = {
  never: 'backup.riskNever',
  behind: 'backup.riskBehind',
  shrunk: 'backup.riskShrunk',
};

interface BannerProps {
  says: MessageKey;
  icon: IconName;
  tone: ColorName;
  onPress: () => void;
  children?: ReactNode;
}

function Banner({ says, icon, tone, onPress, children }: BannerProps) {
  const label = useLocale().t(says);
  return (
    <Line gap="none" style={[styles.banner, { backgroundColor: tint(useColors()[tone]) }]}>
      <Touch label={label} onPress={onPress} style={styles.message}>
        <Icon name={icon} tone={tone} />
        <Text variant="label" style={styles.words}>
          {label}
        </Text>
        {!children && <Icon name="next" tone="inkSoft" />}
      </Touch>
      {children}
    </Line>
  );
}

export function DamageLine() {
  if (!healthStore((health) => health.damaged)) return null;
  return <Banner says="backup.bookDamaged" icon="warning" tone="lossInk" onPress={startRecovery} />;
}

/** Says when the book could be lost, and leads to the remedy. */
export function RiskLine() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const signedIn = sessionStore(({ session }) => session !== null);
  const risk = useRead(riskToShow, signedIn, useToday());
  const working = jobStore(({ work }) => work !== null);
  const inSample = useInSample();
  if (healthStore((health) => health.damaged)) return <DamageLine />;
  if (!risk || working || inSample) return null;
  const putOff = () => void attemptWrite(writeBackupState, { warningPutOffAt: now() });
  return (
    <Banner says={RISKS[risk]} icon="backup" tone="actionInk" onPress={() => navigation.navigate('Account')}>
      <IconButton icon="close" label={t('backup.putOff')} onPress={putOff} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.field },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    padding: space.md,
  },
  words: { flex: 1 },
});
