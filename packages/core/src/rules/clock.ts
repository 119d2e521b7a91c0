/** An "HH:mm" as a 12-hour clock shows it: "7:30 PM". */
export function twelveHourTime(time: string): string {
	const hour = Number(time.slice(0, 2));
	return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
