import {
	dayKeyAt,
	type Page,
	type PageQuery,
	type Prompt,
	type PromptCategory,
	type QuestionBody,
	type TodaysQuestion,
	type Topic,
} from '@journal/core';
import { PROMPTS_BY_ID, promptsFor, todaysQuestion } from '@journal/core/prompts';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { Refusal } from '../../refusal';
import { circleToRead } from '../circles/access';
import { findCircle } from '../circles/circle-queries';

import { askedQuestions } from './prompt-queries';

export function topicOfQuestion({ promptId, text }: QuestionBody): Topic {
	if (text) return { text, date: null, promptId: null };
	const prompt = PROMPTS_BY_ID.get(promptId ?? '');
	if (!prompt) throw new Refusal('invalid', 'That prompt isn’t in the library. Pick another.');
	return { text: prompt.text, date: null, promptId: prompt.id };
}

const promptCursor = z.tuple([z.string().refine((id) => PROMPTS_BY_ID.has(id))]);

interface PromptQuery extends PageQuery {
	readonly category?: PromptCategory;
}

export async function listPrompts(
	ctx: Context,
	viewer: Viewer,
	query: PromptQuery,
): Promise<Page<Prompt>> {
	const after = readCursor(query.cursor, promptCursor);
	const circleId = await circleToRead(ctx.db, viewer, query.circleId);
	const asked = circleId ? await askedQuestions(ctx.db, circleId) : [];
	const prompts = promptsFor(circleId ?? viewer.id, asked);
	const rows = prompts
		.slice(prompts.findIndex(({ id }) => id === after?.[0]) + 1)
		.filter(({ category }) => category === (query.category ?? category))
		.slice(0, query.limit + 1);
	return toPage(
		rows,
		query.limit,
		({ id }) => [id],
		(prompt) => prompt,
	);
}

export async function readTodaysQuestion(
	{ db, clock }: Context,
	viewer: Viewer,
): Promise<TodaysQuestion | null> {
	const circle = viewer.circleId ? await findCircle(db, viewer.circleId) : undefined;
	if (!circle?.joiner_id) return null;
	const { id, time_zone: timeZone } = circle;
	return todaysQuestion(
		{ id, timeZone },
		dayKeyAt(clock(), timeZone),
		await askedQuestions(db, id),
	);
}
