export * from './items';
export * from './lines';
