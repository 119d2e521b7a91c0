/** A browser has all of Intl, and follows the device's zone by itself. */
export function setDefaultTimeZone(_timeZone: string): void {}
