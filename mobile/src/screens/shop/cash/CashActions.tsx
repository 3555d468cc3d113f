import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { WalletDay } from '#/db/shop/cash/day';
import { attempt } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { Button, IconButton } from '#/kit/controls/Button';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Line, Stack } from '#/kit/layout/Layout';
import { CASH_MOVES, type CashMoveKind } from '#/lib/shop/cash';
import { shareText } from '#/platform/messaging/messaging';
import { daySummary } from '#/services/shop/daySummary';
import { readBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';

export function CashActions({ canTransfer, ...day }: WalletDay & { currency: string; canTransfer: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const settings = useSettings();
  const { walletId, date } = day;
  const add = (kind: CashMoveKind) => () => navigation.navigate('CashMove', { ...day, kind });
  const share = async () => shareText(await readBook(daySummary, locale, settings, date));
  return (
    <Stack gap="xs">
      <Line wrap>
        <Button grow look="gain" icon="income" label={t('cash.sale')} onPress={add('sale')} />
        <Button grow look="loss" icon="expense" label={t('common.expense')} onPress={add('expense')} />
      </Line>
      <Chips>
        {(['goods', 'took', 'gave'] as const).map((kind) => (
          <Chip key={kind} text={t(CASH_MOVES[kind].name)} onPress={add(kind)} />
        ))}
        {canTransfer && (
          <Chip
            text={t('transfer.one')}
            onPress={() => navigation.navigate('TransactionForm', { walletId, date, transfer: true })}
          />
        )}
      </Chips>
      <Line wrap spread style={styles.links}>
        <Button
          look="link"
          icon="budget"
          label={t('project.profit')}
          onPress={() => navigation.navigate('Profit', { date })}
        />
        <Button
          look="link"
          icon="history"
          label={t('cash.closings')}
          onPress={() => navigation.navigate('Closings', { walletId })}
        />
        <IconButton
          once
          tone="actionInk"
          icon="share"
          label={t('cash.shareDay')}
          onPress={() => void attempt(share)}
        />
      </Line>
    </Stack>
  );
}

const styles = StyleSheet.create({ links: { rowGap: 0 } });
