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

/** iOS presents a form above the app's root view, where an ordinary view would not cover it. */
export const AboveEverything: ComponentType<{ children: ReactNode }> =
  Platform.OS === 'ios' ? FullWindowOverlay : Fragment;
