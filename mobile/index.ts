import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { startCrashReports } from './src/platform/crashes';
import { prepareHost } from './src/platform/host';

prepareHost();
startCrashReports();
void preventAutoHideAsync();
registerRootComponent(App);
