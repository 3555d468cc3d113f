import type { Party } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { recentCustomers } from '#/db/shop/customerList';
import { useRead } from '#/hooks/useRead';
import { useCustomerName } from '#/hooks/shop/useCustomerName';
import { useLocale } from '#/i18n';
import { Chip, Chips } from '#/kit/controls/Chip';

/** Names often carry an address. In full, one of them would push the others out of sight. */
const firstWords = (name: string) => name.replace(/^(\S+\s+\S+\s+\S+)\s.+/, '$1…');

export function RecentCustomers({ party }: { party: Party }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const recent = useRead(recentCustomers, party);
  const nameOf = useCustomerName();
  if (!recent?.length) return null;
  return (
    // The key slides the row back to its start when someone new leads it.
    <Chips scroll key={recent[0]?.id}>
      {recent.map(({ id, name }) => (
        <Chip
          key={id}
          icon={party === 'supplier' ? 'shop' : 'customer'}
          text={nameOf(id, name).replace(name, firstWords)}
          label={t('ledger.recent', { name: nameOf(id, name) })}
          onPress={() => navigation.navigate('CustomerDetail', { id })}
        />
      ))}
    </Chips>
  );
}
