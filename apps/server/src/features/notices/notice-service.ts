import { noticeTogglesSchema, type Device, type NoticeToggles } from '@journal/core';

import type { Context, Viewer } from '../../context';
import { transact, type Tx } from '../../db/transact';
import { signedOut } from '../../refusal';
import { lockViewer } from '../circles/access';

import { lockSession, saveDevice, setToggle, togglesOf } from './notice-queries';

function inSession(ctx: Context, viewer: Viewer, work: (tx: Tx) => Promise<void>): Promise<void> {
	return transact(ctx, async (tx) => {
		await lockViewer(tx, viewer);
		if (!(await lockSession(tx, viewer.tokenHash))) throw signedOut();
		await work(tx);
		tx.signal([viewer.id], 'me');
	});
}

export function registerDevice(ctx: Context, viewer: Viewer, device: Device): Promise<void> {
	return inSession(ctx, viewer, (tx) =>
		saveDevice(tx.db, { session: viewer.tokenHash, ...device }),
	);
}

export function readToggles(ctx: Context, viewer: Viewer): Promise<NoticeToggles> {
	return togglesOf(ctx.db, viewer.id);
}

export async function changeToggles(
	ctx: Context,
	viewer: Viewer,
	change: Partial<NoticeToggles>,
): Promise<NoticeToggles> {
	await inSession(ctx, viewer, async (tx) => {
		for (const toggle of noticeTogglesSchema.keyof().options) {
			const isOn = change[toggle];
			if (isOn !== undefined) await setToggle(tx.db, viewer.id, toggle, isOn);
		}
	});
	return readToggles(ctx, viewer);
}
