import { AccessibilityInfo } from 'react-native';

/** Says a message through the screen reader, if one is on. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);
