import axios from 'axios';

import type { Http } from './device-services';

export const http: Http = async ({ method, url, token, query, body, timeoutMs, onProgress }) => {
	const response = await axios.request<unknown>({
		method,
		url,
		params: query,
		data: body,
		timeout: timeoutMs,
		headers: {
			Authorization: token && `Bearer ${token}`,
			// Left alone, axios labels a missing body, and a phone's FormData, as a URL-encoded form.
			'Content-Type': contentTypeOf(body),
		},
		validateStatus: null,
		onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
	});
	return {
		status: response.status,
		body: response.data === '' ? undefined : response.data,
		retryAfter: response.headers['retry-after'],
	};
};

function contentTypeOf(body: unknown): string | false {
	if (body === undefined) return false;
	return body instanceof FormData ? 'multipart/form-data' : 'application/json';
}
