import type { Circle } from '../contract/circles';
import type { Prompt, TodaysQuestion } from '../contract/prompts';
import type { Question } from '../contract/reveals';
import { instantAt } from '../rules/day-keys';
import { hashOf, idToAsk } from '../rules/reveals/prompt-ids';

import { LIBRARY, type LibraryPrompt } from './library';

export type AskedQuestion = Pick<Question, 'id' | 'promptId' | 'state' | 'createdAt'>;

interface History {
	/** The questions that asked a prompt, oldest first. */
	askingsOf(prompt: LibraryPrompt): readonly AskedQuestion[];
	offer(prompt: LibraryPrompt, asking: AskedQuestion | undefined): Prompt;
}

function historyOf(circleId: string, questions: readonly AskedQuestion[]): History {
	const taken = new Set(questions.map(({ id }) => id));
	const byPrompt = new Map<string | null, AskedQuestion[]>();
	const oldestFirst = [...questions].sort((one, other) =>
		one.createdAt + one.id < other.createdAt + other.id ? -1 : 1,
	);
	for (const question of oldestFirst) {
		const askings = byPrompt.get(question.promptId);
		if (askings) askings.push(question);
		else byPrompt.set(question.promptId, [question]);
	}
	return {
		askingsOf: ({ id }) => byPrompt.get(id) ?? [],
		offer: (prompt, asking) => ({
			...prompt,
			questionId: asking?.id ?? null,
			askAs: idToAsk(circleId, prompt.id, taken),
		}),
	};
}

/** The library as a circle sees it, given all of the circle's questions. */
export function promptsFor(circleId: string, questions: readonly AskedQuestion[]): Prompt[] {
	const { askingsOf, offer } = historyOf(circleId, questions);
	return LIBRARY.map((prompt) => offer(prompt, askingsOf(prompt).at(-1)));
}

/**
 * The suggestion for a day in the circle's zone. Each day shuffles the library afresh and takes the
 * first of the prompts that were asked least often before that day. So it holds still all day, and
 * a device that has missed some other question still agrees. A pass moves on to the next.
 * An intimate one is asked only by someone's own choice.
 */
export function todaysQuestion(
	circle: Pick<Circle, 'id' | 'timeZone'>,
	dayKey: string,
	questions: readonly AskedQuestion[],
): TodaysQuestion | null {
	const { askingsOf, offer } = historyOf(circle.id, questions);
	const midnight = instantAt(dayKey, '00:00', circle.timeZone).toISOString();
	const [first] = LIBRARY.filter(({ subject }) => subject !== 'intimacy')
		.map((prompt) => {
			const askings = askingsOf(prompt);
			const today = askings.filter(({ createdAt }) => createdAt >= midnight);
			const rank = hashOf(`${circle.id} ${dayKey} ${prompt.id}`);
			return { prompt, today, rank, timesBefore: askings.length - today.length };
		})
		.filter(({ today }) => today.every(({ state }) => state !== 'passed'))
		.sort((one, other) => one.timesBefore - other.timesBefore || one.rank - other.rank);
	if (!first) return null;
	const prompt = offer(first.prompt, first.today[0]);
	return { prompt, askAs: prompt.questionId ?? prompt.askAs };
}
