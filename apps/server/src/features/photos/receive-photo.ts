import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encodePhoto, type EncodedPhoto } from './encode-photo';

let encoding: Promise<unknown> = Promise.resolve();

async function readWhole(file: FileHandle): Promise<Buffer> {
	const bytes = Buffer.alloc((await file.stat()).size);
	await file.read({ buffer: bytes, position: 0 });
	return bytes;
}

/**
 * Only one photo is in memory at a time. The others wait in temporary files, so a slow sender holds
 * up nobody. The files have no name, so not even a crash leaves one behind.
 */
export async function receivePhoto(upload: AsyncIterable<Buffer>): Promise<EncodedPhoto> {
	const path = join(tmpdir(), `journal-upload-${randomUUID()}`);
	const file = await open(path, 'wx+', 0o600);
	try {
		await rm(path);
		await writeFile(file, upload);
		const turn = encoding.then(async () => encodePhoto(await readWhole(file)));
		encoding = turn.then(
			() => undefined,
			() => undefined,
		);
		return await turn;
	} finally {
		await file.close();
	}
}
