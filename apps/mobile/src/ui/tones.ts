import type { ColorName } from './theme';

export const tones = {
  neutral: { ink: 'muted', fill: 'raised' },
  info: { ink: 'accent', fill: 'accentTint' },
  right: { ink: 'right', fill: 'rightTint' },
  wrong: { ink: 'wrong', fill: 'wrongTint' },
  caution: { ink: 'caution', fill: 'cautionTint' },
} satisfies Record<string, { ink: ColorName; fill: ColorName }>;
export type Tone = keyof typeof tones;
