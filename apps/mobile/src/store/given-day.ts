import type { RootState } from './store';

// For selectors that depend on the day. They take today and the device's zone after the state.

export const givenToday = (_state: RootState, today: string): string => today;
export const givenZone = (_state: RootState, _today: string, zone: string): string => zone;
