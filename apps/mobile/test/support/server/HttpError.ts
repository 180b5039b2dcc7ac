import type { ErrorDefinition } from '@deckle/shared';

export class HttpError extends Error {
  readonly definition: ErrorDefinition;
  readonly headers: Record<string, string>;

  constructor(definition: ErrorDefinition, headers: Record<string, string> = {}) {
    super(definition.code);
    this.definition = definition;
    this.headers = headers;
  }
}
