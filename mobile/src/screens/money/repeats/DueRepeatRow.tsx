import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { DueRepeat } from '#/db/money/repeats/list';
import { saveWaiting, settleDay, unsettleDay } from '#/db/money/repeats/settle';
import { attempt, attemptWrite, offerUndo } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { confirmationName } from '#/i18n/names/repeats';
import { nearDay } from '#/i18n/nearDay';
import { Button } from '#/kit/controls/Button';
import { Line, Stack } from '#/kit/layout/Layout';
import { Notice } from '#/kit/layout/Status';
import { confirm } from '#/kit/overlays/Dialog';
import { useToday } from '#/platform/today';
import { writeBook } from '#/stores/book';
import { space } from '#/theme';
import { RepeatRow } from './RepeatRow';
import { useRepeatName } from './useRepeatName';

/** A repeat's next day, with Paid and Skip. */
export function DueRepeatRow({ repeat }: { repeat: DueRepeat }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const today = useToday();
  const name = useRepeatName(repeat);
  const { id, next, waiting, held, savesItself, amount, currency } = repeat;
  const saveAll = t('repeat.saveAll', { number: waiting });

  async function skip() {
    const settling = await writeBook(settleDay, id, next, null);
    offerUndo(t('repeat.skipped', { day: locale.day(next) }), unsettleDay, settling);
  }

  async function catchUp() {
    const message = t('repeat.saveAllHint', {
      amount: locale.money(amount * waiting, currency),
      day: locale.day(today),
    });
    if (await confirm({ title: name, message, yes: saveAll })) await attemptWrite(saveWaiting, id, today);
  }

  const late = next < today;
  const facts = [
    late && t('repeat.late'),
    nearDay(locale, next, today),
    savesItself && !held && t('repeat.savesItself'),
  ];
  return (
    <Stack gap="xs" role="group" aria-label={name} style={styles.row}>
      <RepeatRow repeat={repeat} facts={facts} late={late} />
      {held && (
        <Notice kind="warning" text={t(held === 'wallet' ? 'repeat.heldWallet' : 'repeat.heldClock')} />
      )}
      <Line wrap>
        <Button
          grow
          look="secondary"
          icon="check"
          label={confirmationName(locale, repeat)}
          onPress={() => navigation.navigate('RepeatPay', { id })}
        />
        <Button grow look="link" label={t('repeat.skip')} onPress={() => void attempt(skip)} />
        {waiting > 1 && held !== 'wallet' && (
          <Button grow look="link" label={saveAll} onPress={() => void catchUp()} />
        )}
      </Line>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.md } });
