import { join } from 'node:path';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { MOBILE } from './run.js';

/**
 * Adds the service worker to a browser build, with the list of all its files.
 * @param {string} folder
 */
export async function buildWorker(folder) {
	const { manifestEntries, warnings } = await getManifest({
		globDirectory: folder,
		globPatterns: ['**/*'],
		// Workbox would otherwise leave out the fonts, whose path has node_modules in it.
		globIgnores: ['**/*.{br,gz}', 'metadata.json', 'service-worker.js'],
		modifyURLPrefix: { '': '/app/' },
		dontCacheBustURLsMatching: /[.-][0-9a-f]{32}(@\dx)?\.\w+$/,
		maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
	});
	if (warnings.length > 0) throw new Error(warnings.join('\n'));
	await build({
		entryPoints: [join(MOBILE, 'worker/service-worker.ts')],
		outdir: folder,
		define: {
			APP_FILES: JSON.stringify(manifestEntries),
			'process.env.NODE_ENV': '"production"',
		},
		target: 'safari16',
		bundle: true,
		minify: true,
	});
}
