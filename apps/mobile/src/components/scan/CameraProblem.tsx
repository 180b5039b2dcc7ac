import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView } from 'react-native';
import { createStyles } from '../../theme';
import type { ButtonProps } from '../Button';
import { EmptyState } from '../States';

interface CameraProblemProps {
  state: 'denied' | 'unavailable';
  onRetry: () => void;
}

export function CameraProblem({ state, onRetry }: CameraProblemProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  // A page cannot open the browser's settings.
  const isDeniedByBrowser = state === 'denied' && Platform.OS === 'web';
  const action: ButtonProps =
    state === 'denied' && !isDeniedByBrowser
      ? { label: t('common:actions.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('common:actions.retry'), onPress: onRetry };
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        title={t(`${state}.title`)}
        message={t(isDeniedByBrowser ? 'denied.browserMessage' : `${state}.message`)}
        action={action}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
