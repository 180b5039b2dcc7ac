import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { createStyles } from '../theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Progress aria-label={label} value={Math.round(progress * 100)} style={styles.track}>
      <ProgressFilledTrack style={styles.fill} />
    </Progress>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
