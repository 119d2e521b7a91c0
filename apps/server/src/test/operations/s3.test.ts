import { readdirSync } from 'node:fs';

import { ListObjectsV2Command } from '@aws-sdk/client-s3';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { samplePicture, uploadSample } from '../sample-photo';

import { runCommand } from './command';
import { startOwnSeaweed } from './own-seaweed';
import { freePorts } from './ports';
import { ON_POSTGRES, scratchFolder, scratchServer } from './scratch';

const { TEST_SEAWEED = '' } = process.env;

// One test, because SeaweedFS takes many seconds to start.
test.runIf(TEST_SEAWEED && !ON_POSTGRES)('photos live in an S3-compatible store', async () => {
	const seaweed = await startOwnSeaweed(TEST_SEAWEED);
	const env = { ...seaweed.env, DATA_DIR: scratchFolder() };
	async function storedPhotos() {
		const list = await seaweed.client.send(new ListObjectsV2Command({ Bucket: 'photos' }));
		return list.Contents?.filter(({ Key }) => Key?.endsWith('.jpg'));
	}
	const server = await scratchServer({ env, inMemory: false });
	const { a, b } = await server.pair();
	const { id } = await a.write({ photoPaths: [await uploadSample(a)] });

	const { photos } = await b.call('getEntry', { params: { id } });
	const { rawPayload } = await server.app.inject(photos[0].url);
	expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'jpeg', width: 120 });
	expect(await storedPhotos()).toHaveLength(2);
	expect(readdirSync(env.DATA_DIR)).not.toContain('photos');
	expect(await server.ctx.photos.get('unknown.jpg')).toBeNull();

	const backup = scratchFolder();
	expect(await runCommand(['backup', backup], env)).toMatchObject({ code: 0 });
	await a.call('deleteMe');
	await server.jobs.drain();
	expect(await storedPhotos()).toHaveLength(0);
	const restored = await runCommand(['restore', backup], { ...env, DATA_DIR: scratchFolder() });
	expect(restored).toMatchObject({ code: 0 });
	expect(await storedPhotos()).toHaveLength(2);

	for (const wrong of [{ S3_SECRET_ACCESS_KEY: 'mistyped' }, { S3_BUCKET: 'mistyped' }]) {
		const { output } = await runCommand([], { ...env, ...wrong });
		expect(output).toContain('refused the bucket');
	}
});

test('while the store is down, writing goes on and a photo is told to retry', async () => {
	const [port] = await freePorts(1);
	const server = await scratchServer({
		env: {
			S3_ENDPOINT: `http://127.0.0.1:${port}`,
			S3_BUCKET: 'photos',
			S3_ACCESS_KEY_ID: 'sample-key',
			S3_SECRET_ACCESS_KEY: 'sample-secret',
		},
	});
	const { a } = await server.pair();
	const refused = await a.upload(await samplePicture().jpeg().toBuffer());
	expect([refused.statusCode, refused.json().error.code]).toEqual([503, 'unavailable']);
	expect((await a.write()).text).toBe('Sample entry');
});
