import { i18n } from '.';

/** Returns the text that the user sees for a thrown value. A string is taken as already translated. */
export function getErrorMessage(error: unknown): string {
  if (typeof error === 'string') return error;
  return i18n.t('unexpectedError');
}
