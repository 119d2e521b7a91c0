import type { Letter } from '@journal/core';

import type { DaySource } from '../day-source';

import { openLetters } from './letter-queries';
import { presentLetter } from './read-service';

type Brief = Pick<Letter, 'id' | 'authorId' | 'opensOn' | 'createdAt'>;

export const letterDays: DaySource<Brief, Letter> = {
	inWindow({ ctx, circleId }, { until, days }) {
		const letters = openLetters(ctx.db, circleId).where('opens_on', '<=', until);
		const latest = letters
			.select('opens_on')
			.distinct()
			.orderBy('opens_on', 'desc')
			.limit(days);
		return letters
			.where('opens_on', 'in', latest)
			.select([
				'id',
				'author_id as authorId',
				'opens_on as opensOn',
				'created_at as createdAt',
			])
			.execute();
	},
	async onDay({ ctx, viewer, circleId }, dayKey) {
		const letters = openLetters(ctx.db, circleId).where('opens_on', '=', dayKey);
		const rows = await letters.selectAll().orderBy('created_at').orderBy('id').execute();
		return rows.map((row) => presentLetter(row, viewer.id));
	},
};
