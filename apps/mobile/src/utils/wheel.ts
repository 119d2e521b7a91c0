import type { Odds } from '@journal/core';

const SLICES = 10;
export const SLICE_DEGREES = 360 / SLICES;
/** The share of a slice, at each edge, in which the wheel never rests: the answer stays plain. */
const EDGE = 0.15;

/** Whose each slice is, clockwise from the top: one for every 10%, spread as evenly as can be. */
export function sliceOwners([first, second]: Odds): string[] {
	const dealt = (slices: number): number => Math.round((slices * first.percent) / 100);
	return Array.from({ length: SLICES }, (_, index) =>
		dealt(index + 1) > dealt(index) ? first.userId : second.userId,
	);
}

/** The point of the wheel that a draw picks, in degrees clockwise from the top. */
export function drawnAngle(odds: Odds, draw: number): number {
	const owners = sliceOwners(odds);
	const inDrawOrder = odds.flatMap(({ userId }) =>
		owners.flatMap((owner, index) => (owner === userId ? [index] : [])),
	);
	const tenth = Math.floor(draw * SLICES);
	const within = EDGE + (draw * SLICES - tenth) * (1 - 2 * EDGE);
	return ((inDrawOrder[tenth] ?? 0) + within) * SLICE_DEGREES;
}

/** The rotation, at least two turns on in `direction`, that brings `angle` under the pointer. */
export function restingRotation(from: number, angle: number, direction: number): number {
	const remaining = (((-angle - from) * direction) % 360) + 360;
	return from + direction * (720 + (remaining % 360));
}

/** A point of a circle around the origin, in degrees clockwise from the top. */
export function pointAt(degrees: number, radius: number): { x: number; y: number } {
	const radians = (degrees * Math.PI) / 180;
	return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}
