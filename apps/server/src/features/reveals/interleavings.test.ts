import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ask, startMemory } from '../../test/reveal-steps';
import { useServer } from '../../test/use-server';

const server = await useServer();

const ACTIONS = {
	memory: ['write', 'write', 'write', 'finish', 'finish', 'finish', 'remove', 'replay'],
	question: ['write', 'write', 'write', 'withdraw', 'withdraw', 'pass', 'remove', 'replay'],
};
const ROUTE = {
	memory: { write: 'putPerspective', finish: 'finishMemory', remove: 'removeMemory' },
	question: {
		write: 'putAnswer',
		withdraw: 'withdrawAnswer',
		pass: 'passQuestion',
		remove: 'removeQuestion',
	},
};

/**
 * The rules said a second time, from the manual. Partner 0 started the item. Returns whether the
 * request succeeds, and whether the other partner may notice it.
 */
function play(model, { who, action, text, baseVersion }) {
	const [mine, theirs] = [model.sides[who], model.sides[1 - who]];
	const isOpen = model.state === 'open';
	const [NO, QUIET, SEEN] = [{ ok: false }, { ok: true }, { ok: true, isSeen: true }];
	const commit = () => {
		mine.isIn = true;
		if (theirs.isIn) model.state = 'revealed';
		return SEEN;
	};

	if (action === 'remove') {
		if (model.state === 'revealed' || theirs.isIn) return NO;
		const wasThere = model.state !== 'removed';
		if (wasThere && who !== 0) return NO;
		Object.assign(mine, { text: '', isIn: false });
		model.state = 'removed';
		return wasThere ? SEEN : QUIET;
	}
	if (action === 'write' && text === mine.text) return QUIET;
	const mayDraft = mine.text || (model.kind === 'memory' && who !== 0 && mine.version === 0);
	const isForKeptDraft = model.state === 'removed' && action === 'write' && text && mayDraft;
	if (model.state === 'removed' && !isForKeptDraft) return NO;
	if (action === 'write') {
		const isLocked = !(isOpen || isForKeptDraft) || (model.kind === 'memory' && mine.isIn);
		if (isLocked || baseVersion !== mine.version) return NO;
		Object.assign(mine, { text, version: mine.version + 1 });
		return model.kind === 'question' && !mine.isIn ? commit() : QUIET;
	}
	if (action === 'finish') return mine.isIn ? QUIET : mine.text ? commit() : NO;
	if (action === 'withdraw') {
		if (model.state === 'revealed') return NO;
		if (!mine.isIn) return QUIET;
		Object.assign(mine, { text: '', isIn: false, version: mine.version + 1 });
		return SEEN;
	}
	if (model.state === 'passed') return QUIET;
	if (isOpen) model.state = 'passed';
	return isOpen ? SEEN : NO;
}

/** All that one partner can find out about the item. */
async function observe(person, kind, item) {
	const reads =
		kind === 'memory'
			? ['getMemory', 'listMemories', 'getWaitingCounts', 'getTimeline']
			: ['getQuestion', 'listQuestions', 'getWaitingCounts'];
	const bodies: string[] = [];
	for (const route of reads) bodies.push((await person.send(route, item)).body);
	const notices = server.ctx.notifier.recorded.filter(({ userId }) => userId === person.id);
	return { bodies, signals: person.signals.length, notices };
}

const stepArbitrary = fc.record({ who: fc.nat(1), choice: fc.nat(7), earlier: fc.nat(30) });

test.each(['memory', 'question'] as const)(
	'promises 1 and 3 hold after every step of any interleaving on a %s',
	async (kind) => {
		const endings = new Set();
		const run = async (steps) => {
			const { a, b } = await server.pair();
			const people = [a, b];
			const item = await (kind === 'memory' ? startMemory(a) : ask(a));
			const side = () => ({ text: '', version: 0, isIn: false });
			const model = { kind, state: 'open', sides: [side(), side()] };
			const sent: { who: number; action: string; text: string; baseVersion: number }[] = [];
			// The model counts a side's versions, and the server gives each its number.
			const numbers = [[0], [0]];
			let seen = [await observe(a, kind, item), await observe(b, kind, item)];

			for (const [index, { who, choice, earlier }] of steps.entries()) {
				server.advance(1000);
				const action = ACTIONS[kind][choice];
				const fresh = {
					who,
					action,
					text: `<secret ${who} ${index}>`,
					baseVersion: model.sides[who].version,
				};
				const request = action === 'replay' ? sent[earlier % sent.length] : fresh;
				if (!request) continue;
				sent.push(request);

				const { ok, isSeen } = play(model, request);
				const { text } = request;
				const baseVersion = numbers[request.who][request.baseVersion];
				const response = await people[request.who].send(ROUTE[kind][request.action], {
					...item,
					body: request.action === 'write' ? { text, baseVersion } : undefined,
				});
				expect(response.statusCode < 300, response.body).toBe(ok);
				expect(response.statusCode).toBeLessThan(500);
				if (ok && request.action !== 'remove')
					numbers[request.who][model.sides[request.who].version] ??=
						response.json().ownVersion;

				const before = seen;
				seen = [await observe(a, kind, item), await observe(b, kind, item)];
				if (!isSeen) expect(seen[1 - request.who]).toEqual(before[1 - request.who]);
				for (const viewer of [0, 1]) {
					const reply = viewer === request.who ? response.body : '';
					const texts = new Set(
						(JSON.stringify(seen[viewer]) + reply).match(/<secret.*?>/g),
					);
					const readable =
						model.state === 'revealed' ? model.sides : [model.sides[viewer]];
					expect(texts).toEqual(new Set(readable.map((one) => one.text).filter(Boolean)));
				}
			}
			endings.add(model.state);
		};

		const steps = fc.array(stepArbitrary, { minLength: 6, maxLength: 16, size: 'max' });
		await fc.assert(fc.asyncProperty(steps, run), { seed: 2027, numRuns: 60 });
		expect([...endings]).toEqual(expect.arrayContaining(['revealed', 'removed']));
		expect(server.logged.join()).not.toContain('secret');
	},
	120_000,
);
