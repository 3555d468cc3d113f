import { requireOptionalNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export const canLock: boolean = true;

/** Asks for the phone's own biometrics, with its passcode as the way in when they fail. */
export async function askForOwner(promptMessage: string): Promise<'owner' | 'refused' | 'noScreenLock'> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noScreenLock';
  const { success } = await authenticateAsync({ promptMessage });
  return success ? 'owner' : 'refused';
}

interface SecureWindow {
  setSecure(secure: boolean): Promise<void>;
}

/**
 * Android can take its picture for the recent apps before a cover is drawn. The module, in `mobile/modules`, is absent
 * from Expo Go and from iOS, which waits for the cover.
 */
export async function hideFromRecents(hidden: boolean): Promise<void> {
  await requireOptionalNativeModule<SecureWindow>('SecureWindow')?.setSecure(hidden);
}

/** iOS presents a form above the app's root view, where an ordinary view would not cover it. */
export const AboveEverything: ComponentType<{ children: ReactNode }> =
  Platform.OS === 'ios' ? FullWindowOverlay : Fragment;
