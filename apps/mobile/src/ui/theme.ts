import { createContext, use } from 'react';
import { Platform, type TextStyle, useWindowDimensions } from 'react-native';

const light = {
  band: '#0C2749',
  bandRaised: '#24446F',
  onBand: '#FFFFFF',
  onBandMuted: '#BFD0E8',
  bandAccent: '#82B6FF',
  ground: '#FFFFFF',
  raised: '#F1F4F8',
  hairline: '#DAE0E8',
  outline: '#7C8899',
  ink: '#101B2B',
  muted: '#505E72',
  accent: '#0F5BC2',
  onAccent: '#FFFFFF',
  accentTint: '#E7F0FD',
  right: '#0B6E3F',
  rightTint: '#E4F5EB',
  wrong: '#B42323',
  wrongTint: '#FDECEA',
  caution: '#8A4B00',
  cautionTint: '#FFF1DE',
  hook: '#FFD43B',
  onHook: '#1F1A00',
  /** Pictures are drawn in dark ink, so their plate is light in both themes. */
  plate: '#F7F8FA',
  console: '#08101B',
  onConsole: '#DCE6F2',
  scrim: '#04091499',
};
export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  band: '#132B4C',
  bandRaised: '#2A4A77',
  ground: '#0B121C',
  raised: '#172232',
  hairline: '#273447',
  outline: '#6B7B92',
  ink: '#EDF2F8',
  muted: '#A5B3C6',
  accent: '#82B6FF',
  onAccent: '#06172E',
  accentTint: '#14294A',
  right: '#63D69B',
  rightTint: '#102C21',
  wrong: '#FF9A94',
  wrongTint: '#38191B',
  caution: '#FFBE70',
  cautionTint: '#332410',
  hook: '#F2C938',
  plate: '#E9EDF3',
  console: '#04080F',
  scrim: '#000000B3',
};

export const palettes = { light, dark };
export const ColorsContext = createContext(light);
export const useColors = () => use(ColorsContext);

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 6;
export const TOUCH_TARGET = 44;
export const columnWidths = { regular: 720, wide: 1120 } as const;

/** Whether there is room to set two parts side by side. */
export const useIsWide = () => useWindowDimensions().width >= 900;

export const SIGN_FONT = 'Overpass-ExtraBold';
const sign = { fontFamily: Platform.select({ web: `${SIGN_FONT}, system-ui, sans-serif`, default: SIGN_FONT }) };
export const MONO_FONT = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, "DejaVu Sans Mono", monospace',
});

export const typeScale = {
  figure: { ...sign, fontSize: 40, lineHeight: 48 },
  title: { ...sign, fontSize: 26, lineHeight: 32 },
  heading: { ...sign, fontSize: 20, lineHeight: 26 },
  sign: { ...sign, fontSize: 17, lineHeight: 22 },
  badge: { ...sign, fontSize: 13, lineHeight: 18, letterSpacing: 0.3 },
  lead: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  mono: { fontFamily: MONO_FONT, fontSize: 13, lineHeight: 19 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;
