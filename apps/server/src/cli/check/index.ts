import { readConfig, type Env } from '../../config';
import type { Log } from '../../log';
import { explainFailure } from '../explain-failure';

import { checkAddress } from './address';
import { mend, type Finding } from './finding';
import { checkMail } from './mail';
import { checkBackups, checkStorage } from './storage';

/** Prints a line for each finding. False if there is anything to mend. */
export async function check(env: Env, address: string | undefined, log: Log): Promise<boolean> {
	const config = readConfig(env);
	const checks: Record<string, () => Promise<Finding[]>> = {
		Mail: () => checkMail(config),
		Address: () => checkAddress(address, config),
		Storage: () => checkStorage(config, env),
		Backups: () => checkBackups(config, new Date()),
	};
	let faults = 0;
	for (const [name, run] of Object.entries(checks)) {
		const findings = await run().catch((error: unknown) => [mend(explainFailure(error))]);
		for (const { verdict, text } of findings) {
			log.info(`${verdict.padEnd(5)} ${name}: ${text}`);
			if (verdict === 'mend') faults++;
		}
	}
	log.info(faults === 0 ? 'Nothing to mend.' : `${faults} to mend.`);
	return faults === 0;
}
