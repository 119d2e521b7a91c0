/** "1 day", "1,000 days" */
export function counted(amount: number, one: string, many = `${one}s`): string {
	return `${amount.toLocaleString('en')} ${amount === 1 ? one : many}`;
}

/** The parts that are there, with a dot between them. */
export function dotted(...parts: readonly (string | number | null | false | undefined)[]): string {
	return parts.filter(Boolean).join(' · ');
}
