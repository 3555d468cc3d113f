import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back from a record's page once the record (undefined while it loads) is no longer there. */
export function useLeaveWhenGone(record: unknown): void {
  const navigation = useNavigation();
  const gone = record === null;
  useFocusEffect(
    useCallback(() => {
      if (gone) navigation.goBack();
    }, [gone, navigation]),
  );
}
