import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import type { Area } from './area';
import { account } from './areas/account';
import { budgets } from './areas/budgets';
import { core } from './areas/core';
import { history } from './areas/history';
import { ledger } from './areas/ledger';
import { projects } from './areas/projects';
import { reports } from './areas/reports';
import { stock } from './areas/stock';
import { transfer } from './areas/transfer';

const AREAS = [core, history, ledger, stock, projects, budgets, reports, account, transfer];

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
