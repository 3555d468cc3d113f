import { API_LIMITS, type AppPlatform, type Credential, type SignInProvider } from '@ledger/shared';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

// In a browser the sign-in window comes back to the app's own page, which hands the answer to its opener.
maybeCompleteAuthSession();

export const appPlatform = Platform.OS as AppPlatform;

/** The library's request has no timeout of its own, and would leave the screen waiting for ever. */
function inTime<T>(request: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The sign-in provider did not answer')),
      API_LIMITS.stallMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Lets the person choose an account; null if they back out.
 * Browsers block the window unless this is called promptly after a tap, so fetch the provider beforehand.
 */
export async function askForCredential(provider: SignInProvider): Promise<Credential | null> {
  const { clientId, authorizationEndpoint, tokenEndpoint } = provider;
  const nonce = randomUUID();
  const redirectUri = appPlatform === 'web' ? `${location.origin}/` : `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    responseType: tokenEndpoint ? ResponseType.Code : ResponseType.IdToken,
    usePKCE: tokenEndpoint !== null,
    extraParams: { nonce },
  });

  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  let idToken = result.params.id_token;
  if (tokenEndpoint) {
    const extraParams = { code_verifier: request.codeVerifier! };
    const grant = { clientId, redirectUri, code: result.params.code!, extraParams };
    idToken = (await inTime(exchangeCodeAsync(grant, { tokenEndpoint }))).idToken;
  }
  if (!idToken) throw new Error('The sign-in provider sent no ID token');
  return { idToken, nonce };
}
