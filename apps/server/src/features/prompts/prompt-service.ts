import { createHash, randomUUID } from 'node:crypto';

import {
	dayKeyAt,
	nextPrompt,
	type Page,
	type Prompt,
	type PromptCategory,
	type QuestionBody,
	type TodaysQuestion,
	type Topic,
	type PageQuery,
} from '@journal/core';
import { z } from 'zod';

import type { Context, Viewer } from '../../context';
import { readCursor, toPage } from '../../db/paging';
import { transact, type Tx } from '../../db/transact';
import { Refusal } from '../../refusal';
import { circleToRead, lockWriter } from '../circles/access';
import { findUsers } from '../circles/circle-queries';
import type { DailyPromptRow } from '../reveals/tables';

import { LIBRARY, PROMPTS_BY_ID, type LibraryPrompt } from './library';
import { askedPrompts, findDailyPrompt, lastAsking, saveDailyPrompt } from './prompt-queries';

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
	const rows = LIBRARY.slice(LIBRARY.findIndex(({ id }) => id === after?.[0]) + 1)
		.filter(({ category }) => category === (query.category ?? category))
		.slice(0, query.limit + 1);
	const ids = rows.map(({ id }) => id);
	const asked = circleId ? await askedPrompts(ctx.db, circleId, ids) : null;
	return toPage(
		rows,
		query.limit,
		({ id }) => [id],
		(prompt) => ({ ...prompt, questionId: asked?.get(prompt.id)?.questionId ?? null }),
	);
}

/** Each circle meets the library in a shuffle of its own. */
function orderFor(circleId: string): LibraryPrompt[] {
	return LIBRARY.map((prompt) => ({
		prompt,
		rank: createHash('sha256').update(`${circleId} ${prompt.id}`).digest().readUInt32BE(),
	}))
		.sort((one, other) => one.rank - other.rank)
		.map(({ prompt }) => prompt);
}

/** The zone is stored with the pick, so that travelling does not swap it during the day. */
function isCurrent(pick: DailyPromptRow | undefined, now: Date): pick is DailyPromptRow {
	return (
		pick !== undefined &&
		PROMPTS_BY_ID.has(pick.prompt_id) &&
		dayKeyAt(now, pick.time_zone) <= pick.day_key
	);
}

async function renewPick(tx: Tx, viewer: Viewer): Promise<DailyPromptRow | null> {
	const circle = await lockWriter(tx, viewer);
	if (!circle?.joiner_id) return null;
	const last = await findDailyPrompt(tx.db, circle.id);
	const lastPromptId = last?.prompt_id;
	if (isCurrent(last, tx.now)) return last;

	const asked = await askedPrompts(tx.db, circle.id, [...PROMPTS_BY_ID.keys()]);
	const timesAsked = new Map([...asked].map(([id, { times }]) => [id, times]));
	const prompt = nextPrompt(orderFor(circle.id), lastPromptId, timesAsked);
	const [creator] = await findUsers(tx.db, [circle.creator_id]);
	if (!prompt || !creator) return null;
	const pick = {
		circle_id: circle.id,
		prompt_id: prompt.id,
		ask_as: randomUUID(),
		day_key: dayKeyAt(tx.now, creator.time_zone),
		time_zone: creator.time_zone,
	};
	await saveDailyPrompt(tx.db, pick);
	return pick;
}

export async function readTodaysQuestion(
	ctx: Context,
	viewer: Viewer,
): Promise<TodaysQuestion | null> {
	if (!viewer.circleId) return null;
	const stored = await findDailyPrompt(ctx.db, viewer.circleId);
	const pick = isCurrent(stored, ctx.clock())
		? stored
		: await transact(ctx, (tx) => renewPick(tx, viewer));
	const prompt = PROMPTS_BY_ID.get(pick?.prompt_id ?? '');
	if (!pick || !prompt) return null;

	// Once the library is used up, a prompt that was asked in an earlier round is offered afresh.
	const last = await lastAsking(ctx.db, pick.circle_id, prompt.id);
	const isAsked = last && dayKeyAt(new Date(last.created_at), pick.time_zone) >= pick.day_key;
	return { prompt: { ...prompt, questionId: isAsked ? last.id : null }, askAs: pick.ask_as };
}
