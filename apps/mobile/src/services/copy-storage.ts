export { storage as copyStorage } from './storage';
