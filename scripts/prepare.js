// npm runs this after an install in a checkout, before it packs one, and when it installs from a
// git URL. Only the last two make a package, and so need the builds.
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { ensureInstalled, markInstalled } from './lib/install.js';
import { giveUp, ROOT } from './lib/run.js';
import { buildServer, SERVER_FOLDER } from './lib/server-build.js';
import { ensureWebBuild } from './lib/web-build.js';

const isFromGit = /[\\/]_cacache[\\/]tmp[\\/]git-clone/.test(ROOT);
const isPacking = ['pack', 'publish'].includes(process.env.npm_command ?? '');
const hasDevTools = existsSync(join(ROOT, 'node_modules/esbuild'));
const { npm_config_global: isGlobal, npm_config_install_links: copiesLinks } = process.env;

// Without that flag npm links the global package to its temporary clone, and then deletes the clone.
if (isFromGit && isGlobal === 'true' && copiesLinks !== 'true') {
	giveUp('To install globally from git, add a flag: npm install --global --install-links <URL>');
}
if (!isPacking && hasDevTools) markInstalled();
if (isPacking || isFromGit) {
	ensureInstalled();
	ensureWebBuild();
	rmSync(SERVER_FOLDER, { recursive: true, force: true });
	await buildServer();
}
