import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { ROOT } from './run.js';

export const SERVER_FOLDER = join(ROOT, 'dist/server');
export const SERVER_PROGRAM = join(SERVER_FOLDER, 'main.js');

/** Bundles the server with core, in well under a second. Libraries stay in node_modules. */
export async function buildServer() {
	const { build } = await import('esbuild');
	const { outputFiles } = await build({
		absWorkingDir: ROOT,
		entryPoints: {
			main: 'apps/server/src/main.ts',
			'analysis-worker': 'apps/server/src/features/insights/analysis/analyse-texts.ts',
		},
		outdir: SERVER_FOLDER,
		alias: { '@journal/core': './packages/core/src' },
		packages: 'external',
		platform: 'node',
		format: 'esm',
		target: 'node20',
		bundle: true,
		// Keeps what is imported on demand, such as the S3 client, out of memory until then.
		splitting: true,
		write: false,
	});
	mkdirSync(SERVER_FOLDER, { recursive: true });
	for (const { path, contents } of outputFiles) {
		// Another process may be starting from these files right now.
		writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
		renameSync(`${path}.${process.pid}`, path);
	}
}

/** Runs the `couples-journal` command in this process, so that signals reach it. */
export async function runServer() {
	await buildServer();
	await import(pathToFileURL(SERVER_PROGRAM).href);
}
