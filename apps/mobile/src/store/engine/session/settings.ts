import { z } from 'zod';

import type { DeviceServices } from '@/services/device-services';
import { invalid } from '@/store/engine/app-error';
import { openRecords } from '@/store/engine/records';
import { invitationSchema } from '@/utils/invitation';
import { isExposed, tidyServerAddress } from '@/utils/server-address';

import { appearanceSchema } from './session-slice';

export const NO_SERVER = invalid('Enter your server’s address, like journal.example.com.');
const EXPOSED_SERVER = invalid('Use https:// for a server outside your home network.');

const settingsSchema = z
	.object({
		server: z.string(),
		appearance: appearanceSchema,
		invitation: invitationSchema.nullable(),
	})
	.partial();
type Choices = z.infer<typeof settingsSchema>;

/** The choices that belong to the device, whoever is signed in. */
export interface Settings {
	load(): Promise<void>;
	/** Takes effect at once, even if it then cannot be stored. */
	save(change: Choices): Promise<void>;
}

export function createSettings(
	services: DeviceServices,
	onChange: (change: Choices) => void,
): Settings {
	const records = openRecords(services);
	let choices: Choices = {};
	return {
		async load() {
			choices = (await records.get('settings', settingsSchema).catch(() => undefined)) ?? {};
			onChange({ server: tidyServerAddress(services.defaultServer) ?? '', ...choices });
		},
		save(change) {
			choices = { ...choices, ...change };
			onChange(change);
			return records.set('settings', choices);
		},
	};
}

/** The server that a typed address stands for. Throws an AppError if it cannot be used. */
export function serverOf(typed: string, defaultServer: string): string {
	const server = tidyServerAddress(typed.trim() || defaultServer);
	if (!server) throw NO_SERVER;
	if (server !== tidyServerAddress(defaultServer) && isExposed(server)) throw EXPOSED_SERVER;
	return server;
}
