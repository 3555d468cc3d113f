import { isOnline } from '#/platform/account/network';
import { createHttpBackend } from './httpBackend';

/** With no address set, paths stay relative, so that a web build calls the server that served it. */
export const backend = createHttpBackend(process.env.EXPO_PUBLIC_API_URL ?? '', isOnline);
