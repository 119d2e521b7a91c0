export type { FoundEntry, FoundPhoto, Omission } from './findings';
export * from './limits';
export * from './read-journal';
