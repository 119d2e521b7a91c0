import { createServer } from './server';

const server = await createServer({ env: process.env, webFolder: process.env.WEB_DIR });
server.ctx.log.info(`Couples Journal is at ${await server.listen()}`);
