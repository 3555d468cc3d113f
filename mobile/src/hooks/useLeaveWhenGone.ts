import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Goes back from a record's page once the record (undefined while it loads) is no longer there. */
export function useLeaveWhenGone(record: unknown): void {
  const navigation = useNavigation();
  const leave = useIsFocused() && record === null;
  useEffect(() => {
    if (leave) navigation.goBack();
  }, [leave, navigation]);
}
