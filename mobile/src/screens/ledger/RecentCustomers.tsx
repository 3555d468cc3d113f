import { useNavigation } from '@react-navigation/native';
import { Chip, Chips } from '../../components/Chip';
import { recentCustomers } from '../../db/customerList';
import { useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';

export function RecentCustomers() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const recent = useRead(recentCustomers);
  if (!recent?.length) return null;
  return (
    <Chips scroll>
      {recent.map(({ id, name }) => (
        <Chip
          key={id}
          icon="customer"
          text={name}
          label={t('ledger.recent', { name })}
          onPress={() => navigation.navigate('CustomerDetail', { id })}
        />
      ))}
    </Chips>
  );
}
