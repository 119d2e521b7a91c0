// Runs a TypeScript script that needs the dependencies and the browser build.
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

import { ensureInstalled } from './lib/install.js';
import { ensureWebBuild } from './lib/web-build.js';

ensureInstalled();
ensureWebBuild();
const { register } = await import('tsx/esm/api');
register();
await import(pathToFileURL(resolve(process.argv[2] ?? '')).href);
