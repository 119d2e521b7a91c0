import { IMPORT_LIMITS, ImportFault } from './limits';

const [QUOTE, BACKSLASH] = [0x22, 0x5c];
const [OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [0x5b, 0x5d, 0x7b, 0x7d];

/** Checked before parsing, which would first build millions of nested lists. */
function isTooDeep(bytes: Uint8Array): boolean {
	let depth = 0;
	let isInText = false;
	for (let at = 0; at < bytes.length && depth <= IMPORT_LIMITS.nesting; at++) {
		const byte = bytes[at];
		if (byte === QUOTE) isInText = !isInText;
		else if (isInText) at += byte === BACKSLASH ? 1 : 0;
		else if (byte === OPEN_LIST || byte === OPEN_OBJECT) depth++;
		else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
	}
	return depth > IMPORT_LIMITS.nesting;
}

function decode(bytes: Uint8Array): string {
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch {
		throw new ImportFault('encoding');
	}
}

export function parseJson(bytes: Uint8Array): unknown {
	if (isTooDeep(bytes)) throw new ImportFault('deep');
	const text = decode(bytes);
	try {
		return JSON.parse(text);
	} catch {
		throw new ImportFault('syntax');
	}
}
