import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { LOGO_PATHS } from '../../theme/logo';

const VIEWFINDER_PATH =
  'M-6 26v-8a6 6 0 0 1 6-6h8M92 12h8a6 6 0 0 1 6 6v8M106 74v8a6 6 0 0 1-6 6h-8M8 88H0a6 6 0 0 1-6-6v-8';

export function CardsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={192} height={160} viewBox="-10 0 120 100" aria-hidden>
      <Circle cx={50} cy={50} r={48} fill={colors.primarySoft} />
      <Path d={LOGO_PATHS.card} fill={colors.primary} transform="rotate(6 50 50)" />
      <G transform="rotate(-5 50 50)">
        <Path d={LOGO_PATHS.card} fill={colors.onAppBar} stroke={colors.border} strokeWidth={0.6} />
        <Path d={LOGO_PATHS.lines} fill={colors.appBar} />
        <Path d={LOGO_PATHS.dot} fill={colors.accent} />
      </G>
      <Path d={VIEWFINDER_PATH} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
