import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { reportCrash } from '#/platform/crashes';
import { unlock } from '#/stores/appLock';
import { size, space, themedStyles } from '#/theme';

const askToUnlock = () => void unlock().catch(reportCrash);

/** While the app is only away, and not yet `locked`, this is a bare cover. */
export function LockScreen({ locked }: { locked: boolean }) {
  const { t } = useLocale();
  const styles = useStyles();

  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    askToUnlock();
    // Android's back button would otherwise close the screens behind the lock.
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, [locked]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Icon name="lock" tone="actionInk" size={size.target} />
      {locked && (
        <>
          <Text variant="heading" role="heading" align="center">
            {t('lock.locked')}
          </Text>
          <Button label={t('lock.unlock')} onPress={askToUnlock} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.xl,
    backgroundColor: colors.canvas,
  },
}));
