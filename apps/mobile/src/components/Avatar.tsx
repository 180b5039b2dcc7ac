import { Avatar as GluestackAvatar } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { getInitials } from '../lib/initials';
import { createStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name?: string;
  /** Shown instead of the initials of `name`. */
  icon?: IconName;
  imageUrl?: string | null;
  size?: number;
}

export function Avatar({ name = '', icon, imageUrl, size = 44 }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <GluestackAvatar aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {icon ? (
        <Icon name={icon} size={size * 0.48} color="primary" />
      ) : (
        <Text
          variant="bodyStrong"
          color="primary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {imageUrl ? <Image source={{ uri: imageUrl }} style={StyleSheet.absoluteFill} /> : null}
    </GluestackAvatar>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
}));
