import { generateKeyPairSync, X509Certificate } from 'node:crypto';

import jwt from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';

interface Holder {
	readonly name: string;
	readonly key: string;
	readonly der: Buffer;
}

function certify(
	name: string,
	isCa: boolean,
	issuer?: Holder,
	extension?: { extname: string; [field: string]: unknown },
): Holder {
	const { publicKey, privateKey } = generateKeyPairSync('ec', {
		namedCurve: 'P-256',
		publicKeyEncoding: { type: 'spki', format: 'pem' },
		privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
	});
	const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
		serial: { int: 1 },
		subject: { str: `/CN=${name}` },
		issuer: { str: `/CN=${issuer?.name ?? name}` },
		notbefore: '200101000000Z',
		notafter: '491231000000Z',
		sbjpubkey: publicKey,
		ext: [
			{ extname: 'basicConstraints', cA: isCa },
			...(isCa ? [{ extname: 'keyUsage', names: ['keyCertSign'] }] : []),
			...(extension ? [extension] : []),
		],
		sigalg: 'SHA256withECDSA',
		cakey: issuer?.key ?? privateKey,
	});
	return { name, key: privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** A self-signed certificate for a TLS server at 127.0.0.1, as PEM. */
export function loopbackCertificate(): { key: string; cert: string } {
	const names = { extname: 'subjectAltName', array: [{ ip: '127.0.0.1' }] };
	const { key, der } = certify('Test server', false, undefined, names);
	return { key, cert: new X509Certificate(der).toString() };
}

/** A chain shaped like the App Store's, whose intermediate and leaf carry Apple's marker OIDs. */
export function createTestCa(): { root: Buffer; sign(payload: object): string } {
	const marker = (oid: string) => ({ extname: oid, extn: '0500' });
	const root = certify('Test root', true);
	const intermediate = certify(
		'Test intermediate',
		true,
		root,
		marker('1.2.840.113635.100.6.2.1'),
	);
	const leaf = certify('Test leaf', false, intermediate, marker('1.2.840.113635.100.6.11.1'));
	const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
	return {
		root: root.der,
		sign: (payload) =>
			jwt.sign(payload, leaf.key, { algorithm: 'ES256', header: { alg: 'ES256', x5c } }),
	};
}
