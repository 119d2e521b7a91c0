import { expect, test } from 'vitest';

import { readConfig } from '../../config';
import { createClient } from '../../test/client';
import { useServer } from '../../test/use-server';

const REVIEW_CODE = '408153927716';
const [REVIEWER, PARTNER] = ['reviewer@review.invalid', 'partner@review.invalid'];
const env = {
	REVIEW_CODE,
	ALLOWED_EMAILS: 'ana@example.test',
	PRIVACY_CONTACT: "o'hara@example.test",
};
const [inReview, usual] = [await useServer({ env }), await useServer()];

async function signIn({ anonymous }, email, code) {
	const { attempt } = await anonymous.call('startSignIn', { body: { email } });
	return anonymous.call('verifySignIn', { body: { email, code, attempt } });
}

test('a reviewer signs in as both partners with the fixed code, and no mail is sent', async () => {
	const a = createClient(inReview.app, (await signIn(inReview, REVIEWER, REVIEW_CODE)).token);
	const b = createClient(inReview.app, (await signIn(inReview, PARTNER, REVIEW_CODE)).token);
	await b.call('joinCircle', { body: { code: (await a.call('createCircle')).code } });
	expect((await a.call('getMe')).circle.members).toHaveLength(2);
	expect([inReview.codes.has(REVIEWER), inReview.codes.has(PARTNER)]).toEqual([false, false]);
	const started = await inReview.anonymous.call('startSignIn', { body: { email: REVIEWER } });
	expect(started.sentTo).toBe('nowhere');
});

test.each([
	['by default', usual, REVIEWER, REVIEW_CODE],
	['for anyone else’s account', inReview, 'ana@example.test', REVIEW_CODE],
	['for another address there', inReview, 'third@review.invalid', REVIEW_CODE],
	['with a wrong digit', inReview, REVIEWER, '408153927717'],
])('the review code opens nothing %s', async (_, server, email, code) => {
	await expect(signIn(server, email, code)).rejects.toThrow('wrong_code');
});

test('a short review code stops the start', () => {
	expect(() => readConfig({ REVIEW_CODE: '123456' })).toThrow('REVIEW_CODE: use 12');
});

test('anyone can read the privacy page, which says whom to ask', async () => {
	const page = await inReview.app.inject('/privacy');
	expect([page.statusCode, page.headers['content-type']]).toEqual([
		200,
		'text/html; charset=utf-8',
	]);
	expect(page.body).toContain('>o&#39;hara@example.test</a>');
	expect((await usual.app.inject('/privacy')).body).toContain('Ask the person who runs');
});
