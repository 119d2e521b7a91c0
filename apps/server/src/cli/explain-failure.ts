import { SettingError } from '../config';
import { errorCodeOf } from '../log';

const ADVICE: readonly (readonly [RegExp, string])[] = [
	[/EADDRINUSE$/, 'That port is in use. Stop the other program, or set PORT to a free one.'],
	[/^listen EACCES$/, 'This user may not listen on that port. Set PORT to 1024 or more.'],
	[/^(listen|getaddrinfo) /, 'This machine has no such address. Check HOST.'],
	[/(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE)$/, 'The disk is full. Free some space.'],
	[/SQLITE_(NOTADB|CORRUPT\w*)$/, 'The database file is damaged. Restore a backup.'],
	[
		/(EACCES|EPERM|EROFS|EEXIST|ENOTDIR|SQLITE_(CANTOPEN|READONLY)\w*)$/,
		'That is not a folder that this user may write to. Check DATA_DIR, or the folder given.',
	],
];

/** What to tell an operator whose command failed. Only an unforeseen failure gets a trace. */
export function explainFailure(error: unknown): string {
	if (!(error instanceof Error)) return String(error);
	if (error instanceof SettingError) return error.message;
	const cause = `${'syscall' in error ? error.syscall : ''} ${errorCodeOf(error)}`;
	const advice = ADVICE.find(([pattern]) => pattern.test(cause))?.[1];
	return advice ? `${advice}\n(${error.message})` : (error.stack ?? error.message);
}
