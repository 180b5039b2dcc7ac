import type { ReactElement } from 'react';
import { SwitchRow, useToast, type ListRowProps } from '..';
import { useProfileCard, useUpdateProfileCard } from '../../api/profile';

interface ProfileSwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  setting: 'isPublic' | 'allowLinking';
  /** Asked before the setting is turned on. */
  confirmEnabling?: () => Promise<boolean>;
}

/** The switch moves at once, and moves back if the request fails. */
export function ProfileSwitchRow({ setting, confirmEnabling, ...rowProps }: ProfileSwitchRowProps): ReactElement {
  const { showError } = useToast();
  const { data: profile } = useProfileCard();
  const update = useUpdateProfileCard();

  async function changeSetting(isEnabled: boolean): Promise<void> {
    if (isEnabled && confirmEnabling && !(await confirmEnabling())) return;
    update.mutate({ [setting]: isEnabled }, { onError: showError });
  }

  const value = (update.isPending ? update.variables : profile)?.[setting] ?? false;
  return <SwitchRow {...rowProps} value={value} isDisabled={!profile} onValueChange={changeSetting} />;
}
