export { ensureWebBuild as default } from '../../scripts/lib/web-build.js';
