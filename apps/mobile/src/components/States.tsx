import { Spinner } from '@gluestack-ui/themed';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { clientErrors, createApiError, getErrorMessage, isNetworkError } from '../api/errors';
import { spacing, useTheme } from '../theme';
import { Avatar } from './Avatar';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** A drawing, instead of `icon`. */
  illustration?: ReactNode;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      {icon ? <Avatar icon={icon} size={72} /> : illustration}
      <Column gap="sm" style={styles.text}>
        <Text headingLevel={2} variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      <Column gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </Column>
    </Column>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column style={styles.container}>
      <Spinner size="large" color={colors.primary} aria-label={t('loading')} />
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isNetworkError(error) ? 'cloud-offline-outline' : 'warning-outline'}
      title={t(isNetworkError(error) ? 'needsConnection' : 'loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data, unknown>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders `children` once `query` has data, and its error or loading state until then. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  const error = query.isPaused ? createApiError(clientErrors.network) : query.error;
  if (error) return <ErrorState error={error} onRetry={() => query.refetch()} />;
  return <LoadingState />;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  text: { width: '100%', maxWidth: 340 },
  actions: { minWidth: 180, maxWidth: '100%' },
});
