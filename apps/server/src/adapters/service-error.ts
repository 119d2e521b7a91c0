/** A failed call to Apple or Google. Logs show its code, so that never holds a token. */
export class ServiceError extends Error {
	override readonly name = 'ServiceError';

	constructor(
		readonly code: string,
		/** How long the service asked to be left alone. */
		readonly waitMs = 0,
	) {
		super(code);
	}
}
