import { LIMITS, PHOTO_FAULTS, ROUTES } from '@journal/core';
import type { FastifyRequest } from 'fastify';

import { errorCodeOf } from '../../log';
import { Refusal } from '../../refusal';
import type { Feature } from '../feature';

import { removePhotoFilesJob, sweepPhotosJob } from './photo-jobs';
import { linksToPhotos, readPhoto, uploadPhoto, uploadSealedPhoto } from './photo-service';

const MULTIPART_OVERHEAD = 64 * 1024;

function tooLarge(): Refusal {
	return new Refusal('too_large', PHOTO_FAULTS.heavy);
}

async function* uploadedBytes(request: FastifyRequest): AsyncIterable<Buffer> {
	if (Number(request.headers['content-length']) > LIMITS.photoBytes + MULTIPART_OVERHEAD)
		throw tooLarge();
	let isTooLarge: boolean;
	try {
		const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 8, fieldSize: 1024 };
		const part = await request.file({ limits });
		if (part?.fieldname === 'file') {
			yield* part.file;
			if (!part.file.truncated) return;
		}
		isTooLarge = Boolean(part?.file.truncated);
	} catch (error) {
		isTooLarge = errorCodeOf(error) === 'FST_REQ_FILE_TOO_LARGE';
	}
	if (isTooLarge) throw tooLarge();
	throw new Refusal('invalid', 'Send one photo as the multipart field "file".');
}

export const photosFeature: Feature = {
	routes({ anyone, signedIn }, ctx) {
		signedIn(ROUTES.uploadPhoto, async ({ viewer, request }) => ({
			path: await uploadPhoto(ctx, viewer, uploadedBytes(request)),
		}));
		signedIn(ROUTES.uploadSealedPhoto, async ({ viewer, query, request }) => ({
			path: await uploadSealedPhoto(
				ctx,
				viewer,
				uploadedBytes(request),
				query.thumbnailBytes,
			),
		}));
		signedIn(ROUTES.linkPhotos, async ({ viewer, query }) => ({
			items: await linksToPhotos(ctx, viewer, query.paths),
		}));
		anyone(ROUTES.getPhoto, async ({ params, query, reply }) => {
			const bytes = await readPhoto(ctx, { ...params, ...query });
			reply.header('cache-control', 'private, max-age=3600');
			return bytes;
		});
	},
	jobs: [sweepPhotosJob, removePhotoFilesJob],
};
