import { sql } from 'kysely';

import { ownedBy, primary, required, type Step } from './step';

export const journal: Step = async ({ schema }, { key }) => {
	await schema
		.createTable('entries')
		.addColumn('id', key, primary)
		.addColumn('author_id', key, ownedBy('users.id'))
		.addColumn('circle_id', key, (column) => column.references('circles.id'))
		.addColumn('day_key', key, required)
		.addColumn('created_at', key, required)
		.addColumn('updated_at', key, required)
		.addColumn('version', 'integer', required)
		.addColumn('mood', 'integer')
		.addColumn('link_key', 'text', required)
		.addColumn('photos', 'text', required)
		.addColumn('tags', 'text', required)
		.addColumn('place_label', 'text')
		.addColumn('place_lat', 'double precision')
		.addColumn('place_lng', 'double precision')
		.addColumn('excerpt', 'text', required)
		.addColumn('search_text', 'text', required)
		.addColumn('text', 'text', required)
		.execute();
	await schema
		.createIndex('entries_shared')
		.on('entries')
		.columns(['circle_id', 'day_key', 'created_at', 'id'])
		.where(sql.ref('circle_id'), 'is not', null)
		.execute();
	await schema
		.createIndex('entries_private')
		.on('entries')
		.columns(['author_id', 'day_key', 'created_at', 'id'])
		.where(sql.ref('circle_id'), 'is', null)
		.execute();
	await schema.createIndex('entries_author').on('entries').column('author_id').execute();

	await schema
		.createTable('deleted_entries')
		.addColumn('id', key, primary)
		.addColumn('author_id', key, ownedBy('users.id'))
		.execute();
	await schema
		.createIndex('deleted_entries_author')
		.on('deleted_entries')
		.column('author_id')
		.execute();

	await schema
		.createTable('photos')
		.addColumn('path', key, primary)
		.addColumn('owner_id', key, ownedBy('users.id'))
		.addColumn('width', 'integer', required)
		.addColumn('height', 'integer', required)
		.addColumn('loose_since', key)
		.execute();
	await schema.createIndex('photos_owner').on('photos').column('owner_id').execute();
	await schema.createIndex('photos_loose').on('photos').column('loose_since').execute();

	await schema
		.createTable('entry_photos')
		.addColumn('entry_id', key, ownedBy('entries.id'))
		.addColumn('path', key, ownedBy('photos.path'))
		.addPrimaryKeyConstraint('entry_photos_key', ['entry_id', 'path'])
		.execute();
	await schema.createIndex('entry_photos_path').on('entry_photos').column('path').execute();

	await schema
		.createTable('moods')
		.addColumn('circle_id', key, ownedBy('circles.id'))
		.addColumn('day_key', key, required)
		.addColumn('user_id', key, ownedBy('users.id'))
		.addColumn('value', 'integer', required)
		.addColumn('logged_at', key, required)
		.addColumn('updated_at', key, required)
		.addPrimaryKeyConstraint('moods_key', ['circle_id', 'day_key', 'user_id'])
		.execute();
	await schema.createIndex('moods_user').on('moods').column('user_id').execute();
};
