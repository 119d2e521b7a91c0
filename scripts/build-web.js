import { ensureInstalled } from './lib/install.js';
import { say } from './lib/run.js';
import { ensureWebBuild, WEB_FOLDER } from './lib/web-build.js';

ensureInstalled();
ensureWebBuild();
say(`The browser build is up to date in ${WEB_FOLDER}`);
