import type { PropsWithChildren, ReactElement } from 'react';

export function Banner({ tone, children }: PropsWithChildren<{ tone: 'notice' | 'danger' }>): ReactElement {
  return (
    <p role="alert" className={`banner tone-${tone}`}>
      {children}
    </p>
  );
}
