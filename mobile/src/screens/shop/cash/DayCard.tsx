import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WalletDay } from '#/db/shop/cash/day';
import { useLocale } from '#/i18n';
import { closingText, dayFlows } from '#/i18n/names/cash';
import { nearDay } from '#/i18n/nearDay';
import { Button } from '#/kit/controls/Button';
import { Stepper } from '#/kit/controls/Stepper';
import { DaySheet } from '#/kit/forms/DateField';
import { useCardStyles } from '#/kit/layout/Card';
import { Line, Stack } from '#/kit/layout/Layout';
import { Notice } from '#/kit/layout/Status';
import { Amount, Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { stepFrom } from '#/lib/history/periods';
import { stillAgrees, type CashDay } from '#/lib/shop/cash';
import type { Day } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { space } from '#/theme';

function Figures({ walletId, day }: { walletId: string; day: CashDay }) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const { currency, date, counted } = day;
  const settled = counted !== null && stillAgrees(day);
  return (
    <Stack gap="sm" testID="cash-day">
      <View accessible>
        <Text variant="label" tone="inkSoft">
          {t(settled ? 'cash.counted' : 'cash.expected')}
        </Text>
        <Amount value={settled ? counted : day.expected} currency={currency} variant="balance" />
      </View>
      <Line wrap gap="md" style={styles.cells}>
        {dayFlows(day).map(([label, value]) => (
          <View key={label} accessible style={styles.cell}>
            <Text variant="caption" tone="inkSoft">
              {t(label)}
            </Text>
            <Amount value={value} currency={currency} variant="label" />
          </View>
        ))}
      </Line>
      {counted !== null && (
        <Figure
          label={t(settled ? 'cash.expected' : 'cash.counted')}
          value={settled ? day.expected : counted}
          currency={currency}
        />
      )}
      {counted === null && day.difference !== 0 && (
        <Figure signed label={t('count.row')} value={day.difference} currency={currency} />
      )}
      {counted !== null && <Notice kind={settled ? 'done' : 'warning'} text={closingText(locale, day)} />}
      <Button
        look="link"
        icon="count"
        label={t(counted === null ? 'cash.close' : 'cash.countAgain')}
        onPress={() => navigation.navigate('CloseDay', { walletId, currency, date })}
      />
    </Stack>
  );
}

/** One wallet's day, in each of its currencies. */
export function DayCard({
  walletId,
  date,
  days,
  onDate,
}: WalletDay & { days: CashDay[]; onDate: (date: Day) => void }) {
  const locale = useLocale();
  const { t } = locale;
  const [picking, setPicking] = useState(false);
  return (
    <View style={useCardStyles().card}>
      <View style={styles.stepper}>
        <Stepper
          title={nearDay(locale, date, useToday())}
          previousLabel={t('history.previousDay')}
          nextLabel={t('history.nextDay')}
          onStep={(step) => onDate(stepFrom(date, 'day', step))}
          onOpen={() => setPicking(true)}
        />
      </View>
      {days.map((day) => (
        <Figures key={day.currency} walletId={walletId} day={day} />
      ))}
      {picking && (
        <DaySheet title={t('common.date')} value={date} onPick={onDate} onClose={() => setPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -space.lg },
  cells: { rowGap: space.xs, alignItems: 'flex-end' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
