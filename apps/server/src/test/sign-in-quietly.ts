import type { Person, TestServer } from './test-server';

/** Another device of a person's, without the notice that their other devices would get of it. */
export async function signInQuietly(server: TestServer, email: string): Promise<Person> {
	const device = await server.signIn(email);
	await server.ctx.db.deleteFrom('jobs').where('payload', 'like', '%"sign_in"%').execute();
	return device;
}
