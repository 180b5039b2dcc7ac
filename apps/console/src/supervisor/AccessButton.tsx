import type { StaffMember } from '@deckle/shared';
import { useId, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperatorAccess } from '../api/statistics';

/** Enables an operator, or disables one after a confirmation. */
export function AccessButton({ operator: { id, email, isEnabled } }: { operator: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const { mutate: setEnabled, error } = useOperatorAccess(id);
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  return (
    <>
      <button type="button" onClick={() => (isEnabled ? dialogRef.current?.showModal() : setEnabled(true))}>
        {t(isEnabled ? 'supervisor.disable' : 'supervisor.enable')}
      </button>
      {error && (
        <p role="alert" className="field-error">
          {error.message}
        </p>
      )}
      <dialog ref={dialogRef} aria-labelledby={titleId}>
        <form method="dialog" className="panel">
          <h2 id={titleId}>{t('supervisor.disableTitle', { email })}</h2>
          <p className="muted">{t('supervisor.disableDetail')}</p>
          <div className="button-row">
            <button>{t('cancel')}</button>
            <button className="destructive" onClick={() => setEnabled(false)}>
              {t('supervisor.disable')}
            </button>
          </div>
        </form>
      </dialog>
    </>
  );
}
