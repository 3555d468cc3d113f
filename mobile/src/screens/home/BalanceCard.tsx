import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Balances, useBalanceLines } from '#/components/money/Balances';
import { heldIn, walletIcon } from '#/components/money/WalletRow';
import type { HomeSummary } from '#/db/home/summary';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { walletName } from '#/i18n/names/wallets';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Touch } from '#/kit/controls/Touch';
import { useCardStyles } from '#/kit/layout/Card';
import { Line, Stack } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';
import { isTextLarge } from '#/kit/text/largeText';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';

/** The balance, which leads to the wallets, and beneath it each of them once there are two. */
export const BalanceCard = memo(function BalanceCard({
  balances,
  wallets,
}: Pick<HomeSummary, 'balances' | 'wallets'>) {
  const locale = useLocale();
  const { t, money } = locale;
  const navigation = useNavigation();
  const { defaultCurrency } = useSettings();
  // An archived wallet that still holds money is part of the balance, so it stays in sight.
  const listed = wallets.filter(
    (wallet) => !wallet.archived || wallet.balances.some(({ balance }) => balance !== 0),
  );
  const spoken = useBalanceLines(balances).flatMap(({ title, balance, currency, remark }) =>
    [title, money(balance, currency), remark ?? []].flat(),
  );
  return (
    <View style={[useCardStyles().card, styles.card]}>
      <Touch label={[...spoken, t('wallet.title')].join(', ')} onPress={() => navigation.navigate('Wallets')}>
        <Line>
          <Stack grow gap="xs">
            <Balances balances={balances} testID="balance" />
          </Stack>
          {!isTextLarge() && <Icon name="next" tone="inkSoft" />}
        </Line>
      </Touch>
      {listed.length > 1 && (
        <Chips scroll={!isTextLarge()}>
          {listed.map((wallet) => {
            const held = heldIn(wallet, defaultCurrency).map(({ balance, currency }) =>
              money(balance, currency),
            );
            const facts = [walletName(locale, wallet), ...held];
            return (
              <Chip
                key={wallet.id}
                icon={walletIcon(wallet)}
                text={joinFacts(locale, facts)}
                label={facts.join(', ')}
                onPress={() => navigation.navigate('Wallet', { id: wallet.id })}
              />
            );
          })}
        </Chips>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ card: { paddingTop: space.sm, paddingBottom: space.xs } });
