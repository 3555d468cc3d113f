import { Fragment } from 'react';
import type * as Phone from './screenLock';

// A page cannot ask for the device's screen lock.
export const canLock: typeof Phone.canLock = false;
export const askForOwner: typeof Phone.askForOwner = async () => 'noScreenLock';
export const hideFromRecents: typeof Phone.hideFromRecents = async () => {};
export const AboveEverything: typeof Phone.AboveEverything = Fragment;
