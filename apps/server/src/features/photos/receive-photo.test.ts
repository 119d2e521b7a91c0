import { readdirSync } from 'node:fs';
import { request } from 'node:http';

import { expect, test, vi } from 'vitest';

import { eventually, scratchFolder } from '../../test/operations/scratch';
import { samplePicture } from '../../test/sample-photo';
import { useServer } from '../../test/use-server';

import * as receiving from './receive-photo';

const server = await useServer();
const me = await server.signIn();
const photo = await samplePicture().jpeg().toBuffer();

test('photos sent at once are all kept, whatever comes between them', async () => {
	const answers = await Promise.all(
		[photo, photo.subarray(0, 200), photo].map((bytes) => me.upload(bytes)),
	);
	expect(answers.map((answer) => answer.statusCode)).toEqual([200, 400, 200]);
});

test('a stalled upload holds up nobody, shows no file, and ends with its connection', async () => {
	const folder = scratchFolder();
	vi.stubEnv('TMPDIR', folder);
	const receive = vi.spyOn(receiving, 'receivePhoto');
	const stalled = request(`${await server.listen()}/photos`, {
		method: 'POST',
		headers: {
			authorization: `Bearer ${me.token}`,
			'content-type': 'multipart/form-data; boundary=x',
		},
	});
	stalled.on('error', () => undefined);
	stalled.write(
		'--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nThe start',
	);
	await eventually(() => expect(receive).toHaveBeenCalled());

	expect((await me.upload(photo)).statusCode).toBe(200);
	await eventually(() => expect(readdirSync(folder)).toEqual([]));
	stalled.destroy();
	await expect(receive.mock.results[0].value).rejects.toThrow('Send one photo');
	vi.unstubAllEnvs();
});

test('a progressive photo is refused only when it is too large to hold in memory', async () => {
	const progressive = (edge: number) =>
		samplePicture(edge, edge).jpeg({ progressive: true, quality: 1 }).toBuffer();
	expect((await me.upload(await progressive(100))).statusCode).toBe(200);
	const refused = await me.upload(await progressive(5001));
	expect(refused.statusCode).toBe(413);
	expect(refused.json().error.message).toContain('25 megapixels');
});
