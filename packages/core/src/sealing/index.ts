export * from './seal';
export * from './sealed-entry';
