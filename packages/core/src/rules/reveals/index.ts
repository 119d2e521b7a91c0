export * from './moves';
export * from './pair';
export * from './prompt-ids';
export * from './view';
