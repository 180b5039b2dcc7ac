import type { ColorName } from '../theme';
import type { IconName } from './Icon';

export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textMuted', icon: 'information-circle-outline' },
  success: { background: 'primarySoft', foreground: 'primary', icon: 'checkmark-circle-outline' },
  warning: { background: 'accentSoft', foreground: 'accentText', icon: 'alert-circle-outline' },
  danger: { background: 'dangerSoft', foreground: 'danger', icon: 'warning-outline' },
} satisfies Record<string, { background: ColorName; foreground: ColorName; icon: IconName }>;

export type Tone = keyof typeof TONES;
