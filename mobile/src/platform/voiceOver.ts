import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

export const isVoiceOverOn = async (): Promise<boolean> =>
  Platform.OS === 'ios' && AccessibilityInfo.isScreenReaderEnabled();

/** Reads a text out when it appears or changes. iOS has no live regions, which do this elsewhere. */
export function useVoiceOver(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
