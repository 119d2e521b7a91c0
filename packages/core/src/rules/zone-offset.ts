// Building a formatter costs far more than using one, most of all under Hermes's polyfill.
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
	const key = timeZone.toLowerCase();
	const clock =
		clocks.get(key) ??
		new Intl.DateTimeFormat('en', {
			timeZone,
			hourCycle: 'h23',
			year: 'numeric',
			month: 'numeric',
			day: 'numeric',
			hour: 'numeric',
			minute: 'numeric',
			second: 'numeric',
		});
	clocks.set(key, clock);
	return clock;
}

/**
 * It reads the zone's clock, because `tzOffset` of @date-fns/tz flips the sign of offsets such as
 * Monrovia's -00:44:30.
 */
function readOffset(epochMs: number, timeZone: string): number {
	const wholeSecond = Math.floor(epochMs / 1000) * 1000;
	const parts = clockOf(timeZone).formatToParts(wholeSecond);
	const read = (type: Intl.DateTimeFormatPartTypes): number =>
		Number(parts.find((part) => part.type === type)?.value);
	const day = Date.UTC(read('year'), read('month') - 1, read('day'));
	const seconds = (read('hour') * 60 + read('minute')) * 60 + read('second');
	return day + seconds * 1000 - wholeSecond;
}

/** No zone has changed its clocks twice within this long. The closest is Freetown, with 4 days. */
const SPAN_MS = 3 * 86_400_000;
const MOST_REMEMBERED = 20_000;
const spanStarts = new Map<string, number>();

function offsetAtSpan(span: number, timeZone: string): number {
	const key = `${span} ${timeZone}`;
	const offset = spanStarts.get(key) ?? readOffset(span * SPAN_MS, timeZone);
	if (spanStarts.size >= MOST_REMEMBERED) spanStarts.clear();
	spanStarts.set(key, offset);
	return offset;
}

/**
 * Milliseconds that `timeZone` is ahead of UTC at an epoch time. Throws for an unknown zone.
 * Reading a clock is slow, so that is done only near a change of the clocks.
 */
export function offsetAt(epochMs: number, timeZone: string): number {
	const span = Math.floor(epochMs / SPAN_MS);
	const offset = offsetAtSpan(span, timeZone);
	return offset === offsetAtSpan(span + 1, timeZone) ? offset : readOffset(epochMs, timeZone);
}
