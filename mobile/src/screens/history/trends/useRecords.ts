import { StackActions, useNavigation } from '@react-navigation/native';
import { recordsOf, type Bar, type Pictured } from '#/lib/history/trends/figures';

/** Opens a bar's records in a History of their own, so that going back returns to the picture. */
export function useRecords(pictured: Pictured): (bar: Bar) => void {
  const navigation = useNavigation();
  return (bar) => navigation.dispatch(StackActions.push('History', recordsOf(pictured, bar)));
}
