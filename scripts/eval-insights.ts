import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { Option, program } from 'commander';
import { z } from 'zod';

import { analyse } from '../apps/server/src/features/insights/analysis/analyse';
import type { Topic } from '../apps/server/src/features/insights/analysis/topic-lexicon';

const sampleSchema = z.object({
	text: z.string(),
	topic: z.string().toLowerCase(),
	feeling: z.enum(['good', 'bad', 'unclear']),
});
type Sample = z.infer<typeof sampleSchema>;

/** Lemotif's names for our finer topics. One that it lacks, such as money, counts as a miss. */
const LEMOTIF_TOPICS: Partial<Record<Topic, string>> = {
	children: 'family',
	faith: 'god',
	films: 'recreation',
	games: 'recreation',
	hobbies: 'recreation',
	music: 'recreation',
	outdoors: 'recreation',
	reading: 'recreation',
	sport: 'recreation',
	travel: 'recreation',
};

function partOf({ text }: Sample): string {
	return createHash('sha256').update(text).digest().readUInt8() % 2 === 0 ? 'tuning' : 'held-out';
}

function readSamples(file: string): Sample[] {
	const lines = readFileSync(file, 'utf8').split('\n');
	return lines.flatMap((line, index) => {
		if (line.trim() === '') return [];
		try {
			return [sampleSchema.parse(JSON.parse(line.trim()))];
		} catch {
			throw new Error(`Line ${index + 1} is not JSON with a text, a topic and a feeling.`);
		}
	});
}

function ratio(part: number, whole: number): number {
	return whole === 0 ? 0 : Number((part / whole).toFixed(3));
}

function evaluate(samples: readonly Sample[]): void {
	const results = samples.map((sample) => {
		const { topics, isHeavy } = analyse(sample.text);
		const best = topics[0]?.topic;
		return { sample, topic: best && (LEMOTIF_TOPICS[best] ?? best), isBad: isHeavy };
	});
	type Result = (typeof results)[number];
	const count = (test: (result: Result) => boolean): number => results.filter(test).length;

	function f1(isCounted: (topic: string) => boolean): number {
		const right = count(({ sample, topic }) => topic === sample.topic && isCounted(topic));
		const named = count(({ topic }) => topic !== undefined && isCounted(topic));
		return ratio(2 * right, named + count(({ sample }) => isCounted(sample.topic)));
	}
	const topics = [...new Set(samples.map((sample) => sample.topic))].sort();
	const byTopic = topics.map((topic) => ({ topic, f1: f1((other) => other === topic) }));
	const caught = count(({ sample, isBad }) => isBad && sample.feeling === 'bad');
	const falseAlarms = count(({ sample, isBad }) => isBad && sample.feeling === 'good');

	console.table(byTopic);
	console.log(
		JSON.stringify({
			entries: samples.length,
			topicF1: f1(() => true),
			topicMacroF1: ratio(
				byTopic.reduce((sum, one) => sum + one.f1, 0),
				topics.length,
			),
			badPrecision: ratio(caught, caught + falseAlarms),
			badRecall: ratio(
				caught,
				count(({ sample }) => sample.feeling === 'bad'),
			),
		}),
	);
}

program
	.name('npm run eval:insights --')
	.description('Score the analyser on labelled journal entries.')
	.argument('<file>', 'JSON lines with text, topic and feeling (good, bad or unclear)')
	.addOption(
		new Option('--part <part>', 'score one half, split by a hash of the text').choices([
			'tuning',
			'held-out',
		]),
	)
	.action((file: string, { part }: { part?: string }) => {
		try {
			const samples = readSamples(resolve(process.env.INIT_CWD ?? '.', file));
			if (samples.length === 0) throw new Error('The file holds no entries.');
			evaluate(samples.filter((sample) => !part || partOf(sample) === part));
		} catch (error) {
			program.error(error instanceof Error ? error.message : String(error));
		}
	})
	.parse();
