import type { Entry, RecordOf, TimelineEntry } from '@journal/core';

import { photoLinks, storedPhotos, type LinkReader, type StoredPhoto } from '../photos/photo-links';

import type { PreviewedEntry, ShownEntry } from './entry-queries';

function placeOf(row: ShownEntry, isAuthor: boolean): Entry['place'] {
	const { place_label: label, place_lat: lat, place_lng: lng } = row;
	if (label === null) return null;
	return isAuthor && lat !== null && lng !== null ? { lat, lng, label } : { label };
}

function entryWith<Photo extends StoredPhoto>(row: ShownEntry, viewerId: string, photos: Photo[]) {
	const isAuthor = row.author_id === viewerId;
	const isSealed = row.ciphertext !== null;
	return {
		id: row.id,
		circleId: row.circle_id,
		authorId: row.author_id,
		text: row.text,
		mood: row.mood,
		photoPaths: photos.map((photo) => photo.path),
		photos,
		visibility: row.circle_id === null ? ('private' as const) : ('shared' as const),
		place: placeOf(row, isAuthor),
		tags: JSON.parse(row.tags),
		dayKey: row.day_key,
		createdAt: row.created_at,
		updatedAt: row.updated_at,
		version: isAuthor ? row.version : undefined,
		isSealed: isSealed || undefined,
		ciphertext: row.ciphertext ?? undefined,
	};
}

export function entryRecord(row: ShownEntry, viewerId: string): RecordOf<'entry'> {
	return entryWith(row, viewerId, storedPhotos(row));
}

export function presentEntry(row: ShownEntry, reader: LinkReader): Entry {
	const photos = storedPhotos(row).map((photo) => ({
		...photo,
		...photoLinks(reader, row, photo.path),
	}));
	return entryWith(row, reader.viewerId, photos);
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
