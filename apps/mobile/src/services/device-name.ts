import { LIMITS } from '@journal/core';
import Constants from 'expo-constants';

/** A phone's model, or a browser's name. */
export const deviceName: string = (Constants.deviceName ?? '').slice(0, LIMITS.deviceName);
