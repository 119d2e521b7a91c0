import type { Me } from '@journal/core';
import { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';
import { recordsOf } from '@/store/engine/account-id';
import { createKeys } from '@/store/engine/keys';
import { seenListOf, suffixOf } from '@/store/engine/photo-names';
import type { Records } from '@/store/engine/records';
import type { EndedSession } from '@/store/engine/session/session-slice';

import { differencesOf } from './differences';

const FOLDERS: readonly ((account: Records) => Records)[] = [
	(account) => account,
	(account) => account.copyFolder(),
	differencesOf,
	seenListOf,
];

/**
 * A server that went back to before an account was made gives its address a new id. What the device
 * holds moves to that id, and is then put back like any other difference. Each record is stored
 * before its original goes, so a move that is cut short goes on at the next sign-in.
 */
export async function adoptIfForgotten(
	services: DeviceServices,
	from: EndedSession,
	server: string,
	{ user }: Me,
): Promise<boolean> {
	const isOwn = from.server === server && from.email === user.email;
	if (!isOwn || from.userId === user.id || from.reason === 'account_deleted') return false;
	const to = { server, userId: user.id };
	const oldKeys = createKeys(services, from);
	await createKeys(services, to).add(await oldKeys.all());
	await oldKeys.erase();
	const { photoFiles } = services;
	const renamed = (text: string): string => text.replaceAll(from.userId, to.userId);
	for (const name of await photoFiles.names()) {
		const uri = name.endsWith(suffixOf(from.userId)) && (await photoFiles.uriOf(name));
		if (uri) await photoFiles.keep(renamed(name), uri).then(() => photoFiles.remove(name));
	}
	for (const folder of FOLDERS) {
		const [source, target] = [
			folder(recordsOf(services, from)),
			folder(recordsOf(services, to)),
		];
		for (const [name, value] of (await source.list(z.unknown())).found) {
			await target.set(renamed(name), JSON.parse(renamed(JSON.stringify(value))));
			await source.remove([name]);
		}
	}
	return true;
}
