/** A version 4 UUID from 16 random bytes. */
export function uuidFrom(bytes: Uint8Array): string {
	const hex = Array.from(bytes, (byte, index) => {
		const marked = index === 6 ? (byte & 15) | 64 : index === 8 ? (byte & 63) | 128 : byte;
		return marked.toString(16).padStart(2, '0');
	});
	return hex.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
