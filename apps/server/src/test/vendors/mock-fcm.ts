import { googleError, mockGoogle, type Reply } from './mock-google';

export function fcmError(
	status: number,
	name: string,
	errorCode: string,
): Exclude<Reply, 'silence'> {
	const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
	return googleError(status, name, [{ '@type': type, errorCode }]);
}

/** FCM's HTTP v1 API, with the checks and errors of Google's documentation. */
export async function mockFcm() {
	const delivered: { token: string }[] = [];
	const asked: string[] = [];
	const faults = new Map<string, Reply>();

	const { url, keyFile } = await mockGoogle('firebase.messaging', (method, path, body) => {
		if (method !== 'POST' || path !== '/v1/projects/sample-project/messages:send') {
			return googleError(404, 'NOT_FOUND');
		}
		const { message } = JSON.parse(body);
		asked.push(message.token);
		const isValid =
			Buffer.byteLength(body) <= 4096 &&
			/^\d+s$/.test(message.android.ttl) &&
			Object.entries(message.data).every(
				([key, value]) => typeof value === 'string' && !/^(from$|gcm|google)/.test(key),
			);
		if (!isValid) return fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT');
		const fault = faults.get(message.token);
		if (!fault) delivered.push(message);
		return fault ?? { status: 200, body: { name: 'projects/sample-project/messages/1' } };
	});
	return { env: { FCM_URL: url, FCM_KEY_FILE: keyFile }, delivered, asked, faults };
}
