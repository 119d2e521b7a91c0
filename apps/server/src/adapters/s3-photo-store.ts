import {
	DeleteObjectCommand,
	GetObjectCommand,
	HeadBucketCommand,
	NoSuchKey,
	PutObjectCommand,
	S3Client,
	S3ServiceException,
} from '@aws-sdk/client-s3';
import { z } from 'zod';

import { readSettings, SettingError, type Env } from '../config';
import type { Log } from '../log';
import { Refusal } from '../refusal';

import type { PhotoStore } from './photo-store';

// All are spelled out, so that the SDK never goes looking for an address or credentials itself.
const s3Settings = z.object({
	S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'use an http:// or https:// URL' }),
	S3_BUCKET: z.string('is needed for S3'),
	S3_ACCESS_KEY_ID: z.string('is needed for S3'),
	S3_SECRET_ACCESS_KEY: z.string('is needed for S3'),
	S3_REGION: z.string().default('us-east-1'),
	S3_ADDRESSING: z.enum(['path', 'virtual']).default('path'),
});

// The app gives up on a call after 15 seconds, and should hear of a dead store before that.
const TIMEOUT_MS = 12_000;

function isRefusedByStore(error: unknown): boolean {
	return error instanceof S3ServiceException && (error.$metadata.httpStatusCode ?? 500) < 500;
}

export async function s3PhotoStore(env: Env, log: Log): Promise<PhotoStore> {
	const settings = readSettings(s3Settings, env);
	const Bucket = settings.S3_BUCKET;
	const client = new S3Client({
		endpoint: settings.S3_ENDPOINT,
		region: settings.S3_REGION,
		forcePathStyle: settings.S3_ADDRESSING === 'path',
		credentials: {
			accessKeyId: settings.S3_ACCESS_KEY_ID,
			secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
		},
		defaultsMode: 'standard',
		// Not every compatible store knows the checksums that the SDK adds by default.
		requestChecksumCalculation: 'WHEN_REQUIRED',
		responseChecksumValidation: 'WHEN_REQUIRED',
	});
	const inTime = (): { abortSignal: AbortSignal } => ({
		abortSignal: AbortSignal.timeout(TIMEOUT_MS),
	});
	function unavailable(error: unknown): never {
		log.failure('Reaching the photo store', error);
		throw new Refusal('unavailable', 'The server can’t reach its photos. Try again soon.', 5);
	}

	await client.send(new HeadBucketCommand({ Bucket }), inTime()).catch((error: unknown) => {
		// An outage is no reason to keep people from their writing. A wrong setting is.
		if (!isRefusedByStore(error)) return log.failure('Reaching the photo store', error);
		throw new SettingError(
			`The photo store refused the bucket "${Bucket}". Check that it exists, and the S3_ settings.`,
		);
	});

	return {
		async put(Key, Body) {
			const command = new PutObjectCommand({ Bucket, Key, Body, ContentType: 'image/jpeg' });
			await client.send(command, inTime()).catch(unavailable);
		},
		async get(Key) {
			try {
				const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }), inTime());
				return Body ? Buffer.from(await Body.transformToByteArray()) : null;
			} catch (error) {
				return error instanceof NoSuchKey ? null : unavailable(error);
			}
		},
		async remove(Key) {
			await client
				.send(new DeleteObjectCommand({ Bucket, Key }), inTime())
				.catch(unavailable);
		},
	};
}
