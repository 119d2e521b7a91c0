import { ensureInstalled } from './lib/install.js';
import { runServer } from './lib/server-build.js';

ensureInstalled();
await runServer();
