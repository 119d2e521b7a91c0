import {
	ERASED_PARTNER,
	isRecordKind,
	isSame,
	LEFT_CIRCLE,
	type LostSpan,
	type Me,
	type RecordKind,
	type SyncItem,
} from '@journal/core';

import { HEALERS } from '@/store/all-healers';
import { bindWrite } from '@/store/all-writes';
import type { AccountContext } from '@/store/engine/account-context';
import { copyChanged, type Tables } from '@/store/engine/copy/copy-slice';
import { circleOf, keyOf, recordOf, writerOf, type Months } from '@/store/engine/copy/months';
import type { Queue } from '@/store/engine/outbox/queue';
import type { StoredWrite } from '@/store/engine/outbox/stored-write';
import type { Marks, ShownTable } from '@/store/engine/outbox/write-kind';

import {
	countedIn,
	differenceSchema,
	differencesOf,
	reportSchema,
	type Difference,
	type Report,
} from './differences';
import { step, type HealingContext } from './healer';
import { isOpenForBoth, meAsKnown } from './known-circles';
import { createOverlay } from './overlay';
import { putBack } from './put-back';
import { takenBack } from './taken-back';

const REPORT = 'put-back';
const NO_MARKS: Marks = {};
/** Premium goes first, since photos may need it. A circle can be left only once nothing more is to be sent to it. */
const REVIEW_ORDER: Readonly<Record<string, number>> = { billing: -1, me: 1 };

/** What this device knows beyond a server that has gone back in time, and the putting back of it. */
export interface Healing {
	/** Also reads what another browser tab has stored since. */
	load(): Promise<void>;
	/** Stores whatever the copy holds that the server's whole feed does not. */
	storeDifferences(served: ReadonlyMap<string, SyncItem>, lost: LostSpan): Promise<void>;
	/** Queues what can be put back now, and forgets the differences that are settled. */
	review(): Promise<void>;
	/** Writes that the server took without a record to show for it change the held one. */
	follow(sent: readonly StoredWrite[]): Promise<void>;
	/** Takes held entries that have been opened with a new key. */
	hold(opened: readonly SyncItem[]): Promise<void>;
	hasDifferences(): boolean;
	/** There are differences whose writes may not be in the queue yet. */
	awaitsReview(): boolean;
	tables(): Tables;
	me(): Me | undefined;
	markSeen(): Promise<void>;
}

export function createHealing(context: AccountContext, queue: Queue, months: Months): Healing {
	const { userId, dispatch, getState } = context;
	const records = differencesOf(context.records);
	const overlay = createOverlay();
	const differences = new Map<string, Difference>();
	let listed: readonly Difference[] = [];
	let report: Report | null = null;
	let isReviewed = false;

	const served = (kind: string, id: string): unknown => months.get({ kind, id })?.record;
	const isPartners = (record: unknown): boolean => (writerOf(record) ?? userId) !== userId;
	const servedMe = (): Me | undefined => recordOf('me', served('me', userId)) ?? undefined;
	const heldMe = (): Me | undefined =>
		recordOf('me', differences.get(keyOf({ kind: 'me', id: userId }))?.held) ?? undefined;
	const leftIds = (): Set<string> =>
		new Set(listed.flatMap(({ kind, id }) => (kind === LEFT_CIRCLE ? id : [])));

	function publish(): void {
		listed = [...differences.values()];
		dispatch(copyChanged({ differences: listed, report }));
	}

	async function save(difference: Difference): Promise<void> {
		await records.set(keyOf(difference), difference);
		differences.set(keyOf(difference), difference);
	}

	async function forget(difference: Difference): Promise<void> {
		await records.remove([keyOf(difference)]);
		differences.delete(keyOf(difference));
	}

	async function saveReport(next: Report): Promise<void> {
		report = next;
		await context.records.set(REPORT, next).catch(context.reportStorageFailure);
	}

	function me(): Me | undefined {
		const now = servedMe();
		const until = differences.get(keyOf({ kind: 'me', id: userId }))?.lost.until ?? '';
		return now && meAsKnown(now, heldMe(), leftIds(), until);
	}

	/** Leaving a circle also makes its records look deleted, which is no reason to delete them. */
	function isMoot({ kind, id, held, wasSeen }: Difference, healing: HealingContext): boolean {
		if (kind === LEFT_CIRCLE) return served(kind, id) === null;
		if (held === null) return !wasSeen && healing.leftIds.has(circleOf(served(kind, id)));
		if (isPartners(held) && healing.isErased(circleOf(held))) return true;
		return served(LEFT_CIRCLE, circleOf(held)) === null;
	}

	/** Where the server still has it in the circle, the healer takes it back in the ordinary way. */
	async function reportIfTakenBack(difference: Difference): Promise<void> {
		const { kind, id, held, takenFrom: circleId, isRebased } = difference;
		const now = served(kind, id);
		if (!circleId || isRebased || now === null || circleOf(now) === circleId) return;
		const payload = { circleId, kind, id, isDeleted: held === null };
		await queue.insert({ ...step(takenBack, payload), base: null });
	}

	async function heal<Kind extends RecordKind>(
		kind: Kind,
		difference: Difference,
		healing: HealingContext,
	): Promise<void> {
		const held = recordOf(kind, difference.held);
		const now = recordOf(kind, served(kind, difference.id));
		const healer = HEALERS[kind];
		// What this version of the app cannot read is left for a later one.
		if (held === undefined || !healer) return;
		const { keep, steps = [], isChanged, missed } = healer.repair(held, now, healing);
		const due = steps.filter((step) => !difference.queued.includes(step.kind));
		const isAsItWas =
			isChanged === difference.isChanged && (keep === held || isSame(keep, held));
		if (due.length === 0 && difference.isRebased && isAsItWas) return;

		await reportIfTakenBack(difference);
		await putBack(context, queue, { difference, steps: due, healer, held, served: now });
		const queued = [...difference.queued, ...due.map((step) => step.kind)];
		if (keep === undefined) await forget(difference);
		else await save({ ...difference, held: keep, isChanged, queued, isRebased: true });
		const labels = new Set(due.flatMap(({ label }) => label ?? []));
		const misses = missed && healing.isFirstLook ? [missed] : [];
		if (labels.size + misses.length === 0) return;
		await saveReport({
			counts: countedIn(report?.counts, labels),
			missed: countedIn(report?.missed, misses),
			isSeen: false,
		});
	}

	async function followOne<Kind extends RecordKind>(
		kind: Kind,
		difference: Difference,
		write: StoredWrite,
	): Promise<void> {
		const held = recordOf(kind, difference.held);
		if (!held) return;
		const shown = Object.assign(held, NO_MARKS);
		const table: ShownTable<Kind> = new Map([[difference.id, shown]]);
		bindWrite(write)?.apply(kind, table, userId);
		const next = table.get(difference.id) ?? null;
		if (next !== held && write.version === undefined) await save({ ...difference, held: next });
	}

	return {
		me,
		hasDifferences: () => differences.size > 0,
		awaitsReview: () => differences.size > 0 && !isReviewed,
		tables: () => overlay(months.tables(), listed),
		async load() {
			const [{ found }, stored] = await Promise.all([
				records.list(differenceSchema),
				context.records.get(REPORT, reportSchema).catch(() => undefined),
			]);
			differences.clear();
			isReviewed = false;
			found.forEach((difference, key) => differences.set(key, difference));
			report = stored ?? null;
			if (found.size > 0 || report) publish();
		},
		async storeDifferences(feed, lost) {
			isReviewed = false;
			const fresh = { queued: [], isRebased: false };
			const knownMe = me();
			for (const old of listed) {
				const span = {
					after: [old.lost.after, lost.after].sort()[0] ?? '',
					until: lost.until,
				};
				// The partner may have taken it back between two restores, with no review since.
				const isGone = isPartners(old.held) && served(old.kind, old.id) === null;
				const held = old.kind === 'me' ? knownMe : isGone ? null : old.held;
				await save({ ...old, ...fresh, held, lost: span });
			}
			for (const { kind, id, record: held, wasSeen, takenFrom } of months.items()) {
				const key = keyOf({ kind, id });
				const isHealed = kind === LEFT_CIRCLE || (isRecordKind(kind) && HEALERS[kind]);
				if (!isHealed || differences.has(key) || isSame(held, feed.get(key)?.record))
					continue;
				await save({ kind, id, held, wasSeen, takenFrom, lost, ...fresh });
			}
			await saveReport(report?.isSeen === false ? report : { counts: {}, isSeen: false });
			publish();
		},
		async review() {
			const now = servedMe();
			if (differences.size === 0 || !now) return;
			const [before, left] = [heldMe(), leftIds()];
			const isOpen = (id: string): boolean => !left.has(id) && isOpenForBoth(id, now, before);
			const isErased = (id: string): boolean => served(ERASED_PARTNER, id) === null;
			const tables = { served: months.tables(), known: overlay(months.tables(), listed) };
			const inOrder = [...listed].sort(
				(a, b) => (REVIEW_ORDER[a.kind] ?? 0) - (REVIEW_ORDER[b.kind] ?? 0),
			);
			try {
				for (const difference of inOrder) {
					if (!context.isOpen()) return;
					const isSending = getState().outbox.writes.some(
						({ status }) => status === 'pending',
					);
					const { lost, queued } = difference;
					const healing = {
						userId,
						me: now,
						leftIds: left,
						tables,
						isOpen,
						isErased,
						isSending,
						isFirstLook: !difference.isRebased,
						lost,
						queued,
					};
					if (isMoot(difference, healing)) await forget(difference);
					else if (isRecordKind(difference.kind))
						await heal(difference.kind, difference, healing);
				}
				isReviewed = true;
			} finally {
				const isChanged = listed.some((one) => differences.get(keyOf(one)) !== one);
				if (isChanged) publish();
			}
		},
		async follow(sent) {
			for (const write of differences.size > 0 ? sent : []) {
				const difference = differences.get(write.item);
				if (difference && isRecordKind(difference.kind)) {
					await followOne(difference.kind, difference, write);
					publish();
				}
			}
		},
		async hold(opened) {
			for (const item of opened) {
				const difference = differences.get(keyOf(item));
				if (difference) await save({ ...difference, held: item.record });
			}
			if (opened.length > 0) publish();
		},
		async markSeen() {
			if (report) await saveReport({ ...report, isSeen: true });
			dispatch(copyChanged({ report }));
		},
	};
}
