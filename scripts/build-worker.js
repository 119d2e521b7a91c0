import { buildWorker } from './lib/worker-build.js';

await buildWorker(process.argv[2] ?? '');
