import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LIMITS } from '@journal/core';

import { encodePhoto, type EncodedPhoto } from './encode-photo';

// Each photo in turn is read into this. The system backs only as much of it as has been used.
const buffer = Buffer.allocUnsafeSlow(LIMITS.photoBytes);
let encoding: Promise<unknown> = Promise.resolve();

async function readWhole(file: FileHandle): Promise<Buffer> {
	const { bytesRead } = await file.read({ buffer, position: 0 });
	return buffer.subarray(0, bytesRead);
}

/**
 * Only one photo is in memory at a time. The others wait in temporary files, so a slow sender holds
 * up nobody. The files have no name, so not even a crash leaves one behind.
 */
export async function receivePhoto(
	upload: AsyncIterable<Buffer>,
	encode: (bytes: Buffer) => EncodedPhoto | Promise<EncodedPhoto> = encodePhoto,
): Promise<EncodedPhoto> {
	const path = join(tmpdir(), `journal-upload-${randomUUID()}`);
	const file = await open(path, 'wx+', 0o600);
	try {
		await rm(path);
		await writeFile(file, upload);
		const turn = encoding.then(async () => encode(await readWhole(file)));
		encoding = turn.then(
			() => undefined,
			() => undefined,
		);
		return await turn;
	} finally {
		await file.close();
	}
}
