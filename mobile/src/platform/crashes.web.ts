import type * as Phone from './crashes';

// Bugsnag's Expo client cannot load in a browser, so nothing is reported from one.
export const startCrashReports: typeof Phone.startCrashReports = () => {};
export const reportCrash: typeof Phone.reportCrash = (error) => console.error(error);
export const setCrashUser: typeof Phone.setCrashUser = () => {};
