/** Text that a spreadsheet would evaluate. Leading apostrophes are included so that guarding can be reversed. */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes an apostrophe to a CSV cell that a spreadsheet would otherwise run as a formula. */
export function addFormulaGuard(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
