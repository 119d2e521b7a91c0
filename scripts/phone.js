import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { ensureInstalled } from './lib/install.js';
import { EXPO_ENV, giveUp, MOBILE, say, tool } from './lib/run.js';
import { buildServer, SERVER_PROGRAM } from './lib/server-build.js';

function localAddress() {
	const outside = Object.values(networkInterfaces())
		.flatMap((addresses) => addresses ?? [])
		.filter(({ family, internal }) => family === 'IPv4' && !internal)
		.map(({ address }) => address);
	// Home networks are mostly 192.168.x.x, unlike those of containers and VPNs.
	return outside.find((address) => address.startsWith('192.168.')) ?? outside[0];
}

ensureInstalled();
await buildServer();
const host =
	process.env.HOST ||
	localAddress() ||
	giveUp('This machine is on no network that a phone could reach. Connect it, or set HOST.');
const serverUrl = `http://${host}:${process.env.PORT || 3000}`;
say(`Starting the server at ${serverUrl}, for phones on this network, and then Expo.`);

const server = spawn(process.execPath, [SERVER_PROGRAM], {
	env: { ...process.env, HOST: host },
	stdio: ['ignore', 'inherit', 'inherit'],
});
const [program = '', ...args] = [...tool('expo'), 'start', ...process.argv.slice(2)];
const expo = spawn(program, args, {
	cwd: MOBILE,
	env: {
		...process.env,
		...EXPO_ENV,
		EXPO_PUBLIC_SERVER_URL: serverUrl,
		REACT_NATIVE_PACKAGER_HOSTNAME: host,
	},
	stdio: 'inherit',
});

const stopBoth = () => [server, expo].forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
[process.exitCode] = await Promise.race([once(server, 'exit'), once(expo, 'exit')]);
stopBoth();
