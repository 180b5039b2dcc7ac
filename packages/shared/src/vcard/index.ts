export * from './personName';
export * from './writer';
