import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLocale } from '#/i18n';
import { useColors } from '#/theme';
import { guardScreen, screensOf, Stack } from './Stack';
import { TabBar, TABS } from './TabBar';

const Tab = createBottomTabNavigator();

// Screens draw their own title bars, which follow the app's fonts and direction with no restart.
const NO_HEADER = { headerShown: false };
// Not native modals: toasts, dialogs and the app's direction would stay behind those.
const FORM = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
const NO_PAGE_TITLE = { enabled: false };

function Tabs() {
  // A page left open on a month of the old calendar would show its figures under a new month's name. Settings is in More.
  const { calendar } = useLocale();
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ root }) => (
        <Tab.Screen key={root} name={`${root}Tab`} navigationKey={root === 'More' ? undefined : calendar}>
          {() => (
            <Stack.Navigator initialRouteName={root} screenOptions={NO_HEADER} screenLayout={guardScreen}>
              {screensOf('pages')}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const { canvas } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  );
  return (
    <NavigationContainer theme={theme} direction={useLocale().direction} documentTitle={NO_PAGE_TITLE}>
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenOptions={FORM}>{screensOf('forms')}</Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
