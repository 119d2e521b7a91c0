import { ensureInstalled } from './lib/install.js';
import { runServer } from './lib/server-build.js';
import { ensureWebBuild } from './lib/web-build.js';

ensureInstalled();
ensureWebBuild();
await runServer();
