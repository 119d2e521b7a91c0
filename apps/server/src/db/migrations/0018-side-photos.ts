import { sql } from 'kysely';

import type { Step } from './step';

export const sidePhotos: Step = async ({ schema }, { key }) => {
	await schema.alterTable('reveal_sides').addColumn('photo_path', key).execute();
	for (const column of ['photo_width', 'photo_height'])
		await schema.alterTable('reveal_sides').addColumn(column, 'integer').execute();
	await schema
		.createIndex('reveal_sides_photo')
		.on('reveal_sides')
		.column('photo_path')
		.where(sql.ref('photo_path'), 'is not', null)
		.execute();
};
