import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from '#/components/ErrorBoundary';
import type { Area } from './area';
import { backup } from './areas/backup';
import { budgets } from './areas/budgets';
import { files } from './areas/files';
import { history } from './areas/history';
import { home } from './areas/home';
import { money } from './areas/money';
import { projects } from './areas/projects';
import { reports } from './areas/reports';
import { settings } from './areas/settings';
import { shop } from './areas/shop';
import { stock } from './areas/stock';

const AREAS = [home, money, history, shop, stock, projects, budgets, reports, backup, files, settings];

export const Stack = createNativeStackNavigator();

export function screensOf(kind: keyof Area): ReactElement[] {
  return AREAS.flatMap((area) => Object.entries(area[kind] ?? {})).map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
  ));
}

interface LayoutProps {
  children: ReactElement;
  navigation: { canGoBack: () => boolean; goBack: () => void };
}

/** A screen that fails takes down only itself: the tabs and the way back still work. */
export const guardScreen = ({ children, navigation }: LayoutProps) => (
  <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</ErrorBoundary>
);
