import { useId, type ComponentProps, type ReactElement } from 'react';

interface TextFieldProps extends ComponentProps<'input'> {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <input id={id} aria-invalid={Boolean(error)} aria-describedby={`${id}-message`} {...inputProps} />
      <p id={`${id}-message`} aria-live="polite" className={error ? 'field-error' : 'muted'}>
        {error ?? hint}
      </p>
    </div>
  );
}
