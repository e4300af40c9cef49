import type { ViewStyle } from 'react-native';
import { type Colors, RADIUS, space } from '@/ui';

/** The outlined box that means "pick me". */
export const pickBox = (colors: Colors, isPicked: boolean): ViewStyle => ({
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderWidth: 2,
  borderRadius: RADIUS,
  borderColor: isPicked ? colors.accent : colors.hairline,
  backgroundColor: isPicked ? colors.accentTint : colors.ground,
});
