import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import { LOGO_PATHS, LOGO_TRANSFORM } from '../theme/logo';
import { Row } from './Stack';
import { Text } from './Text';

/** The mark and the name, for the app bar's colour. */
export function Logo({ isLarge }: { isLarge?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = isLarge ? 56 : 40;
  return (
    <Row gap="sm">
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        <G transform={LOGO_TRANSFORM}>
          <Path d={LOGO_PATHS.card} fill={colors.onAppBar} />
          <Path d={LOGO_PATHS.lines} fill={colors.appBar} />
          <Path d={LOGO_PATHS.dot} fill={colors.accent} />
        </G>
      </Svg>
      <Text variant={isLarge ? 'display' : 'title'} color="onAppBar">
        {t('appName')}
      </Text>
    </Row>
  );
}
