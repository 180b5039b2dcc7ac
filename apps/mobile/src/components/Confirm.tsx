import { createContext, use, useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm>(() => Promise.reject(new Error('useConfirm requires a ConfirmProvider')));

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState<ConfirmOptions & { resolve: (isConfirmed: boolean) => void }>();
  const confirm = useCallback<Confirm>((options) => new Promise((resolve) => setRequest({ ...options, resolve })), []);

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          isOpen
          title={request.title}
          onClose={() => resolveRequest(false)}
          buttons={[
            {
              label: request.cancelLabel ?? t('actions.cancel'),
              variant: 'text',
              onPress: () => resolveRequest(false),
            },
            {
              label: request.confirmLabel,
              variant: request.isDestructive ? 'danger' : 'primary',
              onPress: () => resolveRequest(true),
            },
          ]}
        >
          <Text color="textMuted">{request.message}</Text>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks a question and resolves to the answer. Unlike `Alert.alert`, it works on the web. */
export function useConfirm(): Confirm {
  return use(ConfirmContext);
}
