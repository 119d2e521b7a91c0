// Hermes's own Intl lacks the zone data that core's date rules need. The order is FormatJS's.
import '@formatjs/intl-getcanonicallocales/polyfill.js';
import '@formatjs/intl-locale/polyfill.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';

import { isTimeZone } from '@journal/core';

/** The polyfill cannot see the device, and formats in UTC until it is told the zone. */
export function setDefaultTimeZone(timeZone: string): void {
	const format = Intl.DateTimeFormat;
	if ('__setDefaultTimeZone' in format && typeof format.__setDefaultTimeZone === 'function') {
		format.__setDefaultTimeZone(isTimeZone(timeZone) ? timeZone : 'UTC');
	}
}
