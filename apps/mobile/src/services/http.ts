import axios, { type AxiosResponse } from 'axios';

import type { Http } from './device-services';

export const http: Http = async (request) => {
	const { method, url, token, query, body, timeoutMs, fileType, onProgress } = request;
	const response = await axios.request({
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
		responseType: fileType ? 'arraybuffer' : undefined,
		validateStatus: null,
		onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
	});
	return {
		status: response.status,
		body: bodyOf(response, fileType),
		retryAfter: response.headers['retry-after'],
	};
};

function bodyOf({ data, headers }: AxiosResponse, fileType?: string): unknown {
	if (!fileType) return data === '' ? undefined : data;
	const [type] = String(headers['content-type']).split(';');
	const bytes = new Uint8Array(data);
	if (type === 'application/json') return JSON.parse(new TextDecoder().decode(bytes));
	return type === fileType.split(';')[0] ? bytes : undefined;
}

function contentTypeOf(body: unknown): string | false {
	if (body === undefined) return false;
	return body instanceof FormData ? 'multipart/form-data' : 'application/json';
}
