import type { ReactElement } from 'react';

/** One bar of a horizontal chart. `label` states its value, so the drawing is decorative. */
export function Bar({ value, maxValue, label }: { value: number; maxValue: number; label: string }): ReactElement {
  return (
    <div className="bar">
      <svg height={10} aria-hidden>
        <rect className="bar-track" width="100%" height={10} rx={5} />
        <rect className="bar-value" width={`${(100 * value) / (maxValue || 1)}%`} height={10} rx={5} />
      </svg>
      <span>{label}</span>
    </div>
  );
}
