import type { AccountSettings } from '@deckle/shared';
import type { ReactElement } from 'react';
import { SwitchRow, useToast, type ListRowProps } from '..';
import { useUpdateAccount } from '../../api/account';
import { useCurrentUser } from '../../hooks/useSession';

interface AccountSwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  setting: Extract<keyof AccountSettings, `is${string}`>;
}

/** A switch for a setting on the server. It moves at once, and moves back if the request fails. */
export function AccountSwitchRow({ setting, ...rowProps }: AccountSwitchRowProps): ReactElement {
  const { showError } = useToast();
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateAccount();
  const requestedValue = isPending ? variables[setting] : undefined;
  return (
    <SwitchRow
      {...rowProps}
      value={requestedValue ?? user[setting]}
      onValueChange={(value) => mutate({ [setting]: value }, { onError: showError })}
    />
  );
}
