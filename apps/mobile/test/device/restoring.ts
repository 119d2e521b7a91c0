import { expect } from 'vitest';

import { takeSnapshot } from '../../../server/src/test/rewind';
import type { Person, TestServer } from '../../../server/src/test/test-server';

import { copyOf, deviceOf, queueOf, recordsOnServer, stateOf } from './paired-devices';
import type { TestDevice } from './test-device';

const HOUR = 3_600_000;

export const revealOn = (phone: TestDevice, id: string) =>
	stateOf(phone).copy.tables.reveal?.get(id);

export async function settle(...phones: TestDevice[]) {
	for (let round = 0; round < 3; round++) for (const phone of phones) await phone.settle(5000);
}

export async function expectHealed(phone: TestDevice, person: Person) {
	await settle(phone);
	expect(queueOf(phone)).toEqual([]);
	const [copy, routes] = [copyOf(phone), await recordsOnServer(person)];
	// Each device has its own list of the account's devices.
	for (const records of [copy, routes]) records.delete(`sessions ${person.id}`);
	expect(copy).toEqual(routes);
}

export function restoring(server: TestServer) {
	/** Time passes on both sides of the backup, and the phones are away while it is put back. */
	async function backUp(...phones: TestDevice[]) {
		server.advance(HOUR);
		const snapshot = await takeSnapshot(server.ctx);
		server.advance(HOUR);
		async function goBack(how: keyof typeof snapshot) {
			await settle(...phones);
			phones.forEach((phone) => phone.setOnline(false));
			server.advance(HOUR);
			await snapshot[how]();
		}
		return { restore: () => goBack('restore'), rewind: () => goBack('rewind') };
	}

	/** Gives the person as the server now knows them. */
	async function comeBack(phone: TestDevice, { email }: Person): Promise<Person> {
		server.advance(HOUR);
		phone.setOnline(true);
		await settle(phone);
		if (stateOf(phone).session.status !== 'signed-in') await phone.signIn(email);
		await settle(phone);
		return server.signIn(email);
	}

	async function pairWithPhones() {
		const couple = await server.pair();
		return {
			...couple,
			mine: await deviceOf(server, couple.a),
			theirs: await deviceOf(server, couple.b),
		};
	}

	return { backUp, comeBack, pairWithPhones };
}
