import type { FastifyInstance } from 'fastify';

const STYLE = `
:root { color-scheme: light dark; background: #f5f5f5; color: #18181b; }
@media (prefers-color-scheme: dark) { :root { background: #060607; color: #fcfcfc; } }
body { max-width: 36rem; margin: 0 auto; padding: 2rem 1.25rem; font: 1rem/1.6 system-ui, sans-serif; }
h1, h2 { font-family: Georgia, serif; font-weight: normal; line-height: 1.2; }
h2 { margin-top: 2rem; }
ul { padding-left: 1.25rem; }
a { color: inherit; overflow-wrap: anywhere; }`;

function contactLine(email: string | undefined): string {
	if (!email) return 'Ask the person who runs this server.';
	const text = email.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
	return `Write to <a href="mailto:${text}">${text}</a>.`;
}

// The short form of docs/guide/privacy.md. Change the two together.
function privacyPage(contact: string | undefined): string {
	return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Couples Journal</title>
<style>${STYLE}</style>
<main>
<h1>Privacy</h1>
<p>Couples Journal is a journal for two. It has no adverts and no analytics, and what it keeps is used only to run your journal.</p>
<h2>What this server keeps</h2>
<ul>
<li>Your email address, name and time zone, and the devices that you are signed in on.</li>
<li>What you write and add: entries, photos, moods, answers, letters and plans.</li>
<li>A place’s coordinates, only when you tap Add place. Photos lose their location.</li>
<li>A device’s address for notifications if you allow them, and your subscription if you buy one.</li>
<li>A scrambled form of your network’s address, for about a day, to limit sign-in attempts.</li>
</ul>
<h2>Who can read it</h2>
<p>Your partner reads what you share. They cannot see Just for me, your coordinates, a letter before it opens, or your side of a memory or question before the reveal.</p>
<p><strong>Just for me is sealed on your device</strong>, with a key that is never sent. Only your recovery code opens it on another. Private entries from an older version are sealed once you have saved that code, and older backups still hold them.</p>
<p><strong>Whoever runs this server can read everything else on it</strong>, including a side before its reveal and a letter that has not opened. They can see that private entries exist, delete them, and change the app that this server gives to a browser.</p>
<h2>Other services</h2>
<ul>
<li>A mail service gets your address, to send you a sign-in code.</li>
<li>Apple, Google or your browser’s maker delivers notifications. They are never shown your writing.</li>
<li>Apple or Google checks a purchase, and gets your account’s id with it.</li>
<li>Whoever runs this server may rent the machines that store it.</li>
</ul>
<h2>Changing your mind</h2>
<p>Your journal is kept until you delete it. In the app’s Settings, Export gives you a copy, and Delete account erases all that you wrote, with your photos. A backup keeps them until it is removed.</p>
<p>You can turn off location and notifications in your device’s settings at any time.</p>
<h2>Questions</h2>
<p>${contactLine(contact)}</p>
</main>
</html>`;
}

/** The stores ask for a privacy page that anyone can open without signing in. */
export function servePrivacyPage(app: FastifyInstance, contact: string | undefined): void {
	const page = privacyPage(contact);
	app.get('/privacy', { schema: { hide: true } }, (_, reply) =>
		reply.type('text/html; charset=utf-8').send(page),
	);
}
