import type { PropsWithChildren, ReactElement } from 'react';

/** Fills a page that has no content: while it loads, after an error, or when there is nothing to do. */
export function StatePanel({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <div className="panel state-panel" role="status">
      <svg viewBox="0 0 132 84" width={132} height={84} aria-hidden>
        <rect className="drawn-card" x={1} y={1} width={130} height={82} rx={10} />
        <path className="drawn-lines" d="M20 26h22M20 50h70M20 63h48" />
        <rect className="drawn-crop" x={52} y={15} width={50} height={22} rx={6} />
        <path className="drawn-lines drawn-lines-cropped" d="M63 26h28" />
      </svg>
      <h1>{title}</h1>
      {children}
    </div>
  );
}
