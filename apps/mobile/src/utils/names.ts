import { excerptOf } from '@journal/core';

const SHORT_NAME = 16;

/** The letter that stands for a person, whole even when it is an emoji. */
export function initialOf(name: string): string {
	const [first = ''] = name.trim();
	return first.toUpperCase();
}

/** For a label in which the words after the name must still show. */
export function shortName(name: string): string {
	return excerptOf(name, SHORT_NAME);
}
