export const PROFILE_STATEMENTS: string[] = [];
