import { useEffect } from 'react';
import { BackHandler, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { JobProgress } from '#/components/JobProgress';
import { causeOf } from '#/db/failures';
import { act } from '#/hooks/job';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Line } from '#/kit/layout/Layout';
import { Page } from '#/kit/layout/Screen';
import { Text } from '#/kit/text/Text';
import { healthStore } from '#/stores/book';
import { jobStore } from '#/stores/job';
import { loadSession } from '#/stores/session';
import { space } from '#/theme';
import { offerErase } from './actions/erase';
import { Action } from './parts';
import { RestoreChoices } from './RestoreChoices';

const goBack = () => healthStore.setState({ recovering: false });

/** Stands in for the app while its book is damaged, so it reads nothing from that book. */
export function RecoveryScreen() {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const { damaged, unopened } = healthStore();
  const busy = jobStore((state) => state.busy);
  const cause = unopened && causeOf(unopened.error);

  useEffect(() => {
    if (unopened) return void act(loadSession);
    const back = BackHandler.addEventListener('hardwareBackPress', () => (goBack(), true));
    return () => back.remove();
  }, [unopened]);

  return (
    <Page>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}>
        <Text variant="heading" role="heading" align="center">
          {t(unopened ? 'error.cannotOpen' : 'restore.choose')}
        </Text>
        <Text tone="inkSoft" align="center" role="alert">
          {t(cause?.key ?? (damaged ? 'backup.bookDamaged' : 'error.nothingChanged'))}
        </Text>
        {unopened && !cause && (
          <Text variant="caption" tone="inkSoft" align="center" selectable>
            {String(unopened.error)}
          </Text>
        )}
        <JobProgress />
        <RestoreChoices />
        <Button
          look="secondary"
          label={t(unopened ? 'common.tryAgain' : 'common.back')}
          disabled={busy}
          onPress={unopened?.retry ?? goBack}
        />
        <Line>
          <Action says="account.wipe" icon="delete" look="danger" run={offerErase} />
        </Line>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.lg },
});
