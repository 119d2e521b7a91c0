import { shiftDay } from '@journal/core';

import { dayLabel } from '@/utils/day-labels';

export const MOOD_SPANS = [30, 90, 365] as const;
export type MoodSpan = (typeof MOOD_SPANS)[number];

/** One person's moods by day key. */
export type MoodSeries = ReadonlyMap<string, number>;

export interface MoodPoint {
	/** The day's place in the span, from 0. */
	readonly index: number;
	readonly dayKey: string;
	readonly value: number;
}

/** The days of a span, oldest first. */
export function daysOfSpan(lastDay: string, span: MoodSpan): string[] {
	return Array.from({ length: span }, (_, index) => shiftDay(lastDay, index + 1 - span));
}

/** Stretches of consecutive days. A day without a mood ends one, and is never drawn as zero. */
export function moodRuns(series: MoodSeries | undefined, days: readonly string[]): MoodPoint[][] {
	const runs: MoodPoint[][] = [];
	days.forEach((dayKey, index) => {
		const value = series?.get(dayKey);
		if (value === undefined) return;
		const run = runs.at(-1);
		if (run?.at(-1)?.index === index - 1) run.push({ index, dayKey, value });
		else runs.push([{ index, dayKey, value }]);
	});
	return runs;
}

/** A place on the chart: a day, or the middle of the logged days of a week. */
export type PlotPoint = Pick<MoodPoint, 'index' | 'value'>;

/**
 * A year has less than a pixel a day, so it is drawn as the average of each seven days, counted
 * back from the last. A week without a mood ends a stretch.
 */
export function weeklyRuns(points: readonly MoodPoint[], span: MoodSpan): PlotPoint[][] {
	const runs: PlotPoint[][] = [[]];
	for (let end = span % 7 || 7; end <= span; end += 7) {
		const week = points.filter(({ index }) => index >= end - 7 && index < end);
		const mean = (key: keyof PlotPoint): number =>
			week.reduce((sum, point) => sum + point[key], 0) / week.length;
		if (week.length === 0) runs.push([]);
		else runs.at(-1)?.push({ index: mean('index'), value: mean('value') });
	}
	return runs.filter((run) => run.length > 0);
}

/** "8 today", "6 on 3 Mar" */
export function describeLatest(points: readonly MoodPoint[], today: string): string {
	const latest = points.at(-1);
	if (!latest) return 'nothing logged';
	const day = dayLabel(latest.dayKey, today);
	return `${latest.value} ${/\d/.test(day) ? `on ${day}` : day.toLowerCase()}`;
}

/** What a line shows, for someone who cannot see it. */
export function describeLine(points: readonly MoodPoint[], today: string): string {
	const latest = describeLatest(points, today);
	if (points.length < 2) return latest;
	const values = points.map((point) => point.value);
	const range = `lowest ${Math.min(...values)}, highest ${Math.max(...values)}`;
	return `${points.length} days, ${range}, and last ${latest}`;
}
