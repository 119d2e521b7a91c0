import type { Entry, RecordOf, TimelineEntry } from '@journal/core';

import { photoLinks, storedPhotos, type LinkReader } from '../photos/photo-links';

import type { PreviewedEntry, ShownEntry } from './entry-queries';

function placeOf(row: ShownEntry, isAuthor: boolean): Entry['place'] {
	const { place_label: label, place_lat: lat, place_lng: lng } = row;
	if (label === null) return null;
	return isAuthor && lat !== null && lng !== null ? { lat, lng, label } : { label };
}

export function entryRecord(row: ShownEntry, viewerId: string): RecordOf<'entry'> {
	const isAuthor = row.author_id === viewerId;
	const photos = storedPhotos(row);
	return {
		id: row.id,
		circleId: row.circle_id,
		authorId: row.author_id,
		text: row.text,
		mood: row.mood,
		photoPaths: photos.map((photo) => photo.path),
		photos,
		visibility: row.circle_id === null ? 'private' : 'shared',
		place: placeOf(row, isAuthor),
		tags: JSON.parse(row.tags),
		dayKey: row.day_key,
		createdAt: row.created_at,
		updatedAt: row.updated_at,
		version: isAuthor ? row.version : undefined,
		...(row.ciphertext !== null && { isSealed: true, ciphertext: row.ciphertext }),
	};
}

export function presentEntry(row: ShownEntry, reader: LinkReader): Entry {
	const record = entryRecord(row, reader.viewerId);
	const photos = record.photos.map((photo) => ({
		...photo,
		...photoLinks(reader, row, photo.path),
	}));
	return { ...record, photos };
}

export function previewEntry(row: PreviewedEntry, reader: LinkReader): TimelineEntry {
	const photos = storedPhotos(row);
	return {
		id: row.id,
		authorId: row.author_id,
		excerpt: row.excerpt,
		mood: row.mood,
		photoCount: photos.length,
		thumbnailUrl: photos[0] ? photoLinks(reader, row, photos[0].path).thumbnailUrl : null,
	};
}
