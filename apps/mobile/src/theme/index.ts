export * from './preferences';
export * from './ThemeProvider';
export * from './tokens';
