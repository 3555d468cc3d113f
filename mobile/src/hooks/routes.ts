import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

/** Each file of navigation/areas adds its routes to this list. */
export type Routes = ReactNavigation.RootParamList;

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

/** Navigates from whichever screen is in front. A form needs it to open a page once it has closed. */
export function useFrontNavigation() {
  const root = useContext(NavigationContainerRefContext);
  if (!root) throw new Error('No navigation container');
  return root;
}
