import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Who is calling, before sign-in. One home has a whole IPv6 /64, so that counts as one caller. */
export function networkOf({ ip }: FastifyRequest): string {
	// A proxy may name the caller in a form of its own.
	if (!ipaddr.isValid(ip)) return String(ip);
	const address = ipaddr.process(ip);
	return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : String(address);
}
