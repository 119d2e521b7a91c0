import type { Person, TestServer } from '@journal/server/test/test-server';

/** What a seed gets. Everything is written through the API, as the two sample partners. */
export interface SampleCircle {
	/** Alex, who made the circle. */
	readonly a: Person;
	/** Sam, who joined it. */
	readonly b: Person;
	readonly server: TestServer;
	readonly timeZone: string;
	/** How many days of everyday entries and moods to write. */
	readonly days: number;
	/** The day key so many days ago. A negative number lies ahead. */
	day(daysAgo: number): string;
	/** Sets the server's clock to that day and local time (HH:mm), but never past the present. */
	travel(daysAgo: number, time?: string): Promise<void>;
	/** From 0 up to 1, and the same series in every run. */
	random(): number;
}

export type Seed = (circle: SampleCircle) => Promise<void>;
