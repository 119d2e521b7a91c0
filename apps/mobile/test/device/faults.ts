import type { TestDevice } from './test-device';

/** Sends the next request with this method through `network`. */
export function once(phone: TestDevice, method: string, network: TestDevice['network']): void {
	phone.network = (request, deliver) => {
		if (request.method !== method) return deliver();
		phone.network = (_request, next) => next();
		return network(request, deliver);
	};
}

export const loseReply: TestDevice['network'] = async (_request, deliver) => {
	await deliver();
	throw new Error('Lost');
};

/** The next such request times out on its way. Returns a function that lets it arrive after all. */
export function holdBack(phone: TestDevice, method: string): () => Promise<unknown> {
	let arrive = (): Promise<unknown> => Promise.reject(new Error('Nothing was sent'));
	once(phone, method, (_request, deliver) => {
		arrive = deliver;
		return Promise.reject(new Error('Timed out'));
	});
	return () => arrive();
}
