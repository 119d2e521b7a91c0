import { expect, test } from 'vitest';

import { isExposed, tidyServerAddress } from './server-address';

test.each([
	[' Journal.Example.com ', 'https://journal.example.com'],
	['HTTPS://journal.example.com:443/', 'https://journal.example.com'],
	['https//journal.example.com', 'https://journal.example.com'],
	['https://journal.example.com/app/day/2027-03-10?x=1', 'https://journal.example.com'],
	['example.com/ours/', 'https://example.com/ours'],
	['ｊｏｕｒｎａｌ．ｅｘａｍｐｌｅ', 'https://journal.example'],
	['192.168.1.20:3000', 'http://192.168.1.20:3000'],
	['nas.local:3000', 'http://nas.local:3000'],
	['localhost:3000', 'http://localhost:3000'],
	['[::1]:3000', 'http://[::1]:3000'],
	['[2001:db8::1]', 'https://[2001:db8::1]'],
	['192.168.1.20.example.com', 'https://192.168.1.20.example.com'],
])('%s is the server %s', (typed, address) => {
	expect(tidyServerAddress(typed)).toBe(address);
});

test.each(['', 'https://', 'our server', 'alex@example.com', 'ftp://example.com', 'a.b:70000'])(
	'"%s" is no address',
	(typed) => expect(tidyServerAddress(typed)).toBeNull(),
);

test('plain HTTP is exposed only outside a home network', () => {
	const exposed = ['http://example.com', 'http://203.0.113.9:3000', 'http://[2001:db8::1]'];
	const safe = ['https://example.com', 'http://10.0.2.2:3000', 'http://100.64.0.7', 'http://nas'];
	expect([...exposed, ...safe].filter(isExposed)).toEqual(exposed);
});
