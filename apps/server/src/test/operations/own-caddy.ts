import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { launch } from './command';
import { freePorts } from './ports';
import { eventually, scratchFolder } from './scratch';

const GUIDE = new URL('../../../../../docs/hosting/household-server.md', import.meta.url);

/** Keeps Caddy on loopback, with certificates of its own that it installs nowhere. */
const CONFINED = `{
	admin off
	default_bind 127.0.0.1
	local_certs
	skip_install_trust
	ocsp_stapling off
	auto_https disable_redirects
}
`;

/** The code block of the household guide that is marked with this language. */
export function fromGuide(language: string): string {
	const block = readFileSync(GUIDE, 'utf8').split(`\`\`\`${language}\n`)[1]?.split('```')[0];
	if (!block) throw new Error(`The guide has no ${language} block.`);
	return block;
}

/** Runs the guide's Caddyfile with loopback ports for its addresses. */
export async function startCaddy(
	program: string,
	serverUrl: string,
): Promise<{ url: string; rootFile: string }> {
	const home = scratchFolder();
	const url = `https://127.0.0.1:${await freePorts(1)}`;
	const site = fromGuide('caddyfile')
		.replace('127.0.0.1:3000', new URL(serverUrl).host)
		.replace('journal.example.com', url);
	if (!site.startsWith(url))
		throw new Error('The guide’s site is no longer the one replaced here.');
	const file = join(home, 'Caddyfile');
	writeFileSync(file, CONFINED + site);
	const caddy = launch([program, 'run', '--config', file], { HOME: home, XDG_DATA_HOME: home });
	const rootFile = join(home, 'caddy/pki/authorities/local/root.crt');
	await eventually(() => {
		if (!existsSync(rootFile) || !caddy.output().includes('certificate obtained'))
			throw new Error(`Caddy is not ready:\n${caddy.output()}`);
	});
	return { url, rootFile };
}
