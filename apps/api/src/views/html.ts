import escapeHtml from 'escape-html';

/** Markup that is safe to insert into a page. */
export interface Html {
  markup: string;
}

type Interpolation = string | Html | Interpolation[] | false | null | undefined;

function serializeInterpolation(value: Interpolation): string {
  if (!value) return '';
  if (typeof value === 'string') return escapeHtml(value);
  return Array.isArray(value) ? value.map(serializeInterpolation).join('') : value.markup;
}

/** A template tag that escapes each interpolated string and omits falsy values. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeInterpolation)) };
}
