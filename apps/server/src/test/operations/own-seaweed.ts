import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { expect, onTestFinished } from 'vitest';

import { launch, type Running } from './command';
import { freePorts } from './ports';
import { eventually, scratchFolder } from './scratch';

const SERVICES = ['master', 'volume', 'filer', 's3'];
const KEYS = { accessKey: 'sample-key', secretKey: 'sample-secret' };
const Bucket = 'photos';

export interface OwnSeaweed extends Running {
	/** The server's settings for it. */
	readonly env: Record<string, string>;
	readonly client: S3Client;
}

/** A throwaway SeaweedFS on loopback, with one bucket, from the program `weed`. */
export async function startOwnSeaweed(weed: string): Promise<OwnSeaweed> {
	const folder = scratchFolder();
	const config = join(folder, 's3.json');
	const identity = {
		name: 'journal',
		credentials: [KEYS],
		actions: ['Admin', 'Read', 'Write', 'List'],
	};
	writeFileSync(config, JSON.stringify({ identities: [identity] }));
	const ports = await freePorts(2 * SERVICES.length);
	const running = launch(
		[
			weed,
			`-logdir=${folder}`,
			'server',
			`-dir=${folder}`,
			'-ip=127.0.0.1',
			'-ip.bind=127.0.0.1',
			'-master.telemetry=false',
			'-master.volumeSizeLimitMB=16',
			'-volume.max=30',
			'-volume.minFreeSpace=16MiB',
			'-s3',
			`-s3.config=${config}`,
			'-s3.port.iceberg=0',
			`-s3.localSocket=${join(folder, 's3.sock')}`,
			`-filer.localSocket=${join(folder, 'filer.sock')}`,
			...SERVICES.flatMap((service, index) => [
				`-${service}.port=${ports[2 * index]}`,
				`-${service}.port.grpc=${ports[2 * index + 1]}`,
			]),
		],
		{ HOME: folder },
	);
	const endpoint = `http://127.0.0.1:${ports[2 * SERVICES.indexOf('s3')]}`;
	const client = new S3Client({
		endpoint,
		region: 'us-east-1',
		forcePathStyle: true,
		defaultsMode: 'standard',
		credentials: { accessKeyId: KEYS.accessKey, secretAccessKey: KEYS.secretKey },
	});
	onTestFinished(() => client.destroy());
	await eventually(() => client.send(new CreateBucketCommand({ Bucket })));
	// For its first 15 seconds the master waits for volume servers, and stalls some writes.
	await eventually(async () => {
		await client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: 'yes' }));
		expect(running.output()).toContain('Registered Volume 2');
	});
	const env = {
		S3_ENDPOINT: endpoint,
		S3_BUCKET: Bucket,
		S3_ACCESS_KEY_ID: KEYS.accessKey,
		S3_SECRET_ACCESS_KEY: KEYS.secretKey,
	};
	return { ...running, env, client };
}
