export * from './moves';
export * from './next-prompt';
export * from './pair';
export * from './view';
