import type { Party } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '#/hooks/routes';
import { useLocale, type MessageKey } from '#/i18n';
import { forParty } from '#/i18n/names/suppliers';
import { IconButton } from '#/kit/controls/Button';
import { Segments } from '#/kit/controls/Segments';
import { Stack } from '#/kit/layout/Layout';
import { Screen } from '#/kit/layout/Screen';
import { CashBox } from '#/screens/shop/cash/CashBox';
import { space } from '#/theme';
import { Parties } from './Parties';

interface Part {
  title: MessageKey;
  /** It scrolls by itself. */
  content: ReactElement;
  /** Whom the "+" adds. */
  party?: Party;
}

const PARTS = {
  customers: {
    title: 'files.customers',
    content: <Parties key="customers" party="customer" />,
    party: 'customer',
  },
  suppliers: {
    title: 'suppliers.title',
    content: <Parties key="suppliers" party="supplier" />,
    party: 'supplier',
  },
  cash: { title: 'wallet.cashBox', content: <CashBox /> },
} satisfies Record<string, Part>;

export type LedgerPart = keyof typeof PARTS;

export function LedgerScreen({ route: { params } }: ScreenProps<'Ledger'>) {
  const navigation = useNavigation();
  const part = params?.part ?? 'customers';
  const { content, party }: Part = PARTS[part];
  const { t } = forParty(useLocale(), party);
  return (
    <Screen
      root
      list
      title={t('tab.ledger')}
      add={
        party && {
          label: t('ledger.addCustomer'),
          onPress: () => navigation.navigate('CustomerForm', { party }),
        }
      }
      actions={
        <IconButton
          icon="history"
          label={t('history.title')}
          onPress={() => navigation.navigate('History', { scope: part === 'customers' ? 'business' : part })}
        />
      }
    >
      <Stack style={styles.parts}>
        <Segments
          label={t('tab.ledger')}
          options={(Object.keys(PARTS) as LedgerPart[]).map((value) => ({
            value,
            label: t(PARTS[value].title),
          }))}
          value={part}
          onChange={(chosen) => navigation.setParams({ part: chosen })}
        />
      </Stack>
      {content}
    </Screen>
  );
}

const styles = StyleSheet.create({ parts: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
