import {
	accountFile,
	EXPORT_SECTIONS,
	exportReader,
	ROUTES,
	type ExportItem,
	type ExportSectionName,
} from '@journal/core';

import { SIGNED_OUT } from '@/store/engine/app-error';
import type { Runtime } from '@/store/runtime';
import { selectLocked } from '@/store/sealing/sealing-selectors';
import type { RootState } from '@/store/store';

import { JOURNAL_SECTIONS, type LazyItem } from './journal-sections';
import { draftItems, unsentItems } from './unsent-sections';

/** All the words of an export, as they stood at one moment. */
export interface Gathered {
	readonly account: readonly [name: string, text: string];
	readonly sections: readonly { name: string; title: string; items: readonly LazyItem[] }[];
	/** What it lacks, in sentences. */
	readonly missing: readonly string[];
	readonly isServerThere: boolean;
}

const NOT_SYNCED = 'Anything that this device hasn’t received, as it couldn’t sync.';
const ONLY_ON_SERVER =
	'Any words of yours that only your server keeps, such as those in a circle that you left.';

/** False for none. */
export function sentenceFor(count: number, one: string, many: string): string | false {
	return count > 0 && (count === 1 ? `1 ${one}` : `${count} ${many}`);
}

function isSectionName(name: string): name is ExportSectionName {
	return Object.hasOwn(EXPORT_SECTIONS, name);
}

function missingOnDevice(state: RootState): (string | false)[] {
	const { count, damaged } = selectLocked(state);
	const enterCode = 'Enter your recovery code in Just for me.';
	return [
		(state.copy.error !== null || !state.copy.isWhole) && NOT_SYNCED,
		sentenceFor(
			count,
			`locked private entry. ${enterCode}`,
			`locked private entries. ${enterCode}`,
		),
		sentenceFor(damaged, 'private entry that is damaged.', 'private entries that are damaged.'),
		sentenceFor(
			state.session.unreadableCount,
			'draft or change that this app can’t read.',
			'drafts or changes that this app can’t read.',
		),
	];
}

export async function gather(runtime: Runtime): Promise<Gathered> {
	const account = runtime.account();
	await account.sync();
	const unsynced = await account.call(ROUTES.exportUnsynced, {}).catch(() => undefined);
	const drafts = await account.drafts.everyOne();
	const state = runtime.store.getState();
	const { me, timeZone } = state.session;
	if (!me || runtime.account() !== account) throw SIGNED_OUT;

	const reader = exportReader(me, timeZone);
	const lazily = (items: readonly ExportItem[]): LazyItem[] => items.map((item) => () => item);
	const journal = Object.keys(EXPORT_SECTIONS)
		.filter(isSectionName)
		.map((name) => ({
			name,
			title: EXPORT_SECTIONS[name],
			items: [
				...lazily(unsynced?.items.filter(({ section }) => section === name) ?? []),
				...JOURNAL_SECTIONS[name](state, reader),
			],
		}));
	const hasUnsynced = unsynced?.items.every(({ section }) => isSectionName(section));
	return {
		account: accountFile(me),
		sections: [
			...journal,
			{ name: 'unsent', title: 'Not sent yet', items: lazily(unsentItems(state, reader)) },
			{ name: 'drafts', title: 'Drafts', items: lazily(draftItems(drafts)) },
		],
		missing: [...missingOnDevice(state), !hasUnsynced && ONLY_ON_SERVER].flatMap(
			(line) => line || [],
		),
		isServerThere: unsynced !== undefined || state.copy.error === null,
	};
}
