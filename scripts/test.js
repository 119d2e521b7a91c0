import { ensureInstalled } from './lib/install.js';
import { giveUp } from './lib/run.js';
import { conclude, SUITES } from './lib/suites.js';

const [only, ...args] = process.argv.slice(2);
const chosen = Object.entries(SUITES).filter(([name]) => (only ?? name) === name);
if (chosen.length === 0) {
	giveUp(`Usage: npm test [-- ${Object.keys(SUITES).join('|')} [the runner’s arguments]]`);
}

ensureInstalled();
const tallies = [];
for (const [, run] of chosen) tallies.push(await run(args));
conclude(tallies);
