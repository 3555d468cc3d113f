import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/App';
import { startCrashReports } from './src/platform/crashes';
import { prepareHost } from './src/platform/host';
// Run at once, since it is what closes a browser's sign-in window.
import './src/platform/account/signIn';

prepareHost();
startCrashReports();
void preventAutoHideAsync();
registerRootComponent(App);
