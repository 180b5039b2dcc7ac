import { createComponents, createConfig, createStyle } from '@gluestack-style/react';
import { lightTheme, radius, spacing } from './tokens';

const pressableStyle = createStyle({ ':hover': { opacity: 0.92 }, ':active': { opacity: 0.75 } });

/** gluestack supplies the behaviour and interaction states of controls; `useStyles` supplies their colours. */
export const gluestackConfig = {
  ...createConfig({ aliases: {}, tokens: { colors: lightTheme.colors, space: spacing, radii: radius } }),
  components: createComponents({ Button: pressableStyle, Fab: pressableStyle }),
};
