import type { CardFields } from '@deckle/shared';
import type { FieldAssignment } from './types';

export function getFieldValues({ fields }: FieldAssignment): CardFields {
  return Object.fromEntries(Object.entries(fields).map(([fieldKey, { value }]) => [fieldKey, value]));
}
