export const REVIEW_STATEMENTS: string[] = [];
