import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { EXPO_ENV, giveUp, MOBILE, ROOT, say, succeeds, tool } from './run.js';

export const WEB_FOLDER = join(ROOT, 'dist/web');

const STAMP = '.sources';
const SOURCES = [
	'package-lock.json',
	'packages/core',
	'apps/mobile',
	'scripts/lib/web-build.js',
	'scripts/lib/worker-build.js',
];
const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|test|.*\.test\.tsx?|.*\.d\.ts)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
// The highest level saves another tenth, and takes twenty times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/**
 * @param {string} path
 * @param {RegExp} [skip] Names to leave out.
 * @returns {string[]}
 */
function filesIn(path, skip) {
	if (!fs.statSync(path).isDirectory()) return [path];
	const names = fs.readdirSync(path).filter((name) => !skip?.test(name));
	return names.sort().flatMap((name) => filesIn(join(path, name), skip));
}

function fingerprint() {
	const hash = createHash('sha256');
	for (const file of SOURCES.flatMap((source) => filesIn(join(ROOT, source), NOT_SOURCE))) {
		hash.update(`${relative(ROOT, file)}\0`).update(fs.readFileSync(file));
	}
	return hash.digest('hex');
}

/** @param {string} folder */
function addCompressedTwins(folder) {
	for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
		const bytes = fs.readFileSync(file);
		fs.writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
		fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes, BROTLI));
	}
}

/**
 * @param {string} folder
 * @param {Record<string, string>} [settings] For app.config.js.
 */
export function exportWeb(folder, settings) {
	const command = [...tool('expo'), 'export', '--platform', 'web', '--output-dir', folder];
	const env = { ...EXPO_ENV, NODE_ENV: 'production', ...settings };
	const addWorker = [process.execPath, join(ROOT, 'scripts/build-worker.js'), folder];
	const steps = [command, addWorker];
	if (!steps.every((step) => succeeds(step, { cwd: MOBILE, env, stdio: ['ignore', 2, 2] }))) {
		fs.rmSync(folder, { recursive: true, force: true });
		giveUp('The browser build failed. The reason is above.');
	}
	addCompressedTwins(folder);
}

/** Builds the browser app, unless the build at hand came from these very sources. */
export function ensureWebBuild() {
	const sources = fingerprint();
	const stamp = join(WEB_FOLDER, STAMP);
	if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === sources) return;

	say('Building the app for the browser. The first time takes a minute or two.');
	// Built aside and moved in whole, so that an interrupted build is never served.
	const draft = join(ROOT, '.cache', `web-${process.pid}`);
	exportWeb(draft);
	fs.writeFileSync(join(draft, STAMP), sources);
	fs.rmSync(stamp, { force: true });
	fs.rmSync(WEB_FOLDER, { recursive: true, force: true });
	fs.mkdirSync(join(WEB_FOLDER, '..'), { recursive: true });
	fs.renameSync(draft, WEB_FOLDER);
}
