import type { LocalizedText } from '../language';

/** An API error: its HTTP status, its stable `code` and the message that users see. */
export interface ErrorDefinition extends LocalizedText {
  code: string;
  status: number;
}

/** Returns `definitions` with each key copied into `code`. */
export function defineErrors<Code extends string>(
  definitions: Record<Code, Omit<ErrorDefinition, 'code'>>,
): Record<Code, ErrorDefinition> {
  const entries = Object.entries<Omit<ErrorDefinition, 'code'>>(definitions);
  return Object.fromEntries(entries.map(([code, definition]) => [code, { code, ...definition }])) as Record<
    Code,
    ErrorDefinition
  >;
}
