export { expect } from '@playwright/test';

export type { AppServer } from './app-server';
export { cutOffApi } from './cut-off-api';
export { test, type Couple, type Phone, type User } from './fixtures';
export { expectAccessible, review, shots } from './inspect';
export { closeRecoveryCode, openedEntries } from './sealing';
export { stored } from './stored';
