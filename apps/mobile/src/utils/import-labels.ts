import { formatDay } from '@/utils/day-labels';
import { counted } from '@/utils/wording';

export const entryCount = (count: number): string => counted(count, 'entry', 'entries');

/** "2019", "2015 to 2024" */
export function yearsOf(dayKeys: readonly string[]): string {
	const years = [...new Set(dayKeys.map((day) => day.slice(0, 4)))].sort();
	return years.length > 1 ? `${years[0]} to ${years.at(-1)}` : years.join();
}

export function namedLine({ name, dayKey }: { name: string; dayKey?: string }): string {
	return dayKey ? `${formatDay(dayKey, 'd MMM yyyy')}: ${name}` : name;
}

export function keptLine(count: number): string {
	return `${counted(count, 'entry stays', 'entries stay')}. An undo leaves what was edited or replied to, and what can no longer be changed.`;
}
