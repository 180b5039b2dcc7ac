export { foldCharacters } from './folding';
export * from './matchRanges';
export * from './searchText';
