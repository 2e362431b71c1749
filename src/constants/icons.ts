import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

export const moduleIcons = {
  cases: { icon: 'medkit', tone: 'brand' },
  flash: { icon: 'flash', tone: 'warning' },
  sheets: { icon: 'reader', tone: 'success' },
  quiz: { icon: 'checkbox', tone: 'info' },
} satisfies Record<string, TonedIcon>;
