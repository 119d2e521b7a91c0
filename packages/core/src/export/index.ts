export * from './files';
export * from './items';
export * from './markdown';
export * from './reader';
