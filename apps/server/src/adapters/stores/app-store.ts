import { X509Certificate } from 'node:crypto';

import type { SignedDataVerifier } from '@apple/app-store-server-library';
import { PREMIUM_PRODUCT_ID } from '@journal/core';
import { z } from 'zod';

import { signAppleToken } from '../apple-token';
import { lazily } from '../lazily';
import { ServiceError } from '../service-error';
import { appleKeyFile, fileSetting, urlSetting } from '../service-settings';

import { badReceipt, storeSettings, testPurchase, type Standing, type Store } from './store';

export const appStoreSettings = storeSettings.extend({
	APP_STORE_KEY_FILE: appleKeyFile,
	APP_STORE_KEY_ID: z.string('give the id of the key'),
	APP_STORE_ISSUER_ID: z.string('give the issuer id from App Store Connect'),
	APP_STORE_APPLE_ID: z.coerce.number('give the app’s numeric Apple ID').int(),
	APP_STORE_ROOT_FILE: fileSetting(
		'Apple’s root certificate',
		(content) => new X509Certificate(content).raw,
	),
	APP_STORE_URL: urlSetting('https://api.storekit.apple.com'),
	APP_STORE_SANDBOX_URL: urlSetting('https://api.storekit-sandbox.apple.com'),
});

type Settings = z.infer<typeof appStoreSettings>;

// The library's other environments skip the signature check, so no receipt may choose them.
const environmentField = z.enum(['Production', 'Sandbox']);
type Environment = z.infer<typeof environmentField>;

const ACTIVE = 1;
const IN_GRACE = 4;

const itemSchema = z.object({
	originalTransactionId: z.string(),
	status: z.number(),
	signedTransactionInfo: z.string(),
	signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({
	data: z.array(z.object({ lastTransactions: z.array(itemSchema) })),
});

async function loadVerifiers(settings: Settings): Promise<Record<Environment, SignedDataVerifier>> {
	const { SignedDataVerifier, Environment } = await import('@apple/app-store-server-library');
	const roots = [settings.APP_STORE_ROOT_FILE];
	const { APP_ID, APP_STORE_APPLE_ID } = settings;
	// No online check of the certificates: Apple's API is asked about every subscription anyway.
	return {
		Production: new SignedDataVerifier(
			roots,
			false,
			Environment.PRODUCTION,
			APP_ID,
			APP_STORE_APPLE_ID,
		),
		Sandbox: new SignedDataVerifier(roots, false, Environment.SANDBOX, APP_ID),
	};
}

async function fetchStatus(
	settings: Settings,
	environment: Environment,
	id: string | undefined,
	now: Date,
): Promise<z.infer<typeof itemSchema>> {
	const token = await signAppleToken(
		{ id: settings.APP_STORE_KEY_ID, secret: settings.APP_STORE_KEY_FILE },
		now,
		{ issuer: settings.APP_STORE_ISSUER_ID, audience: 'appstoreconnect-v1', expiresIn: '5m' },
		{ bid: settings.APP_ID },
	);
	const origin =
		environment === 'Sandbox' ? settings.APP_STORE_SANDBOX_URL : settings.APP_STORE_URL;
	// The library's own API client has no time-out.
	const response = await fetch(`${origin}/inApps/v1/subscriptions/${id}`, {
		headers: { authorization: `Bearer ${token}` },
		signal: AbortSignal.timeout(settings.VENDOR_TIMEOUT_MS),
	});
	const body = await response.text();
	// Apple signed this id, so even a 404 only means that its API has not caught up.
	if (!response.ok) throw new ServiceError(`App Store ${response.status}`);
	const item = statusesSchema
		.parse(JSON.parse(body))
		.data.flatMap((group) => group.lastTransactions)
		.find((candidate) => candidate.originalTransactionId === id);
	if (!item) throw new ServiceError('App Store listed no such subscription');
	return item;
}

async function readStanding(
	verifier: SignedDataVerifier,
	{ status, signedTransactionInfo, signedRenewalInfo }: z.infer<typeof itemSchema>,
): Promise<Standing> {
	const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
	const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
	const end = status === IN_GRACE ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
	const counts =
		(status === ACTIVE || status === IN_GRACE) &&
		transaction.productId === PREMIUM_PRODUCT_ID &&
		transaction.revocationDate === undefined;
	return {
		expiresAt: counts && end ? new Date(end) : null,
		renews: renewal.autoRenewStatus === 1,
		accountId: transaction.appAccountToken,
	};
}

/** A receipt only names the subscription. Its state comes from Apple: an old receipt hides a refund. */
export function appStore(settings: Settings): Store {
	const verifiers = lazily(() => loadVerifiers(settings));
	return {
		async referenceOf(receipt) {
			const { Production, Sandbox } = await verifiers();
			const transaction = await Production.verifyAndDecodeTransaction(receipt)
				.catch(() => Sandbox.verifyAndDecodeTransaction(receipt))
				.catch(() => null);
			if (transaction?.productId !== PREMIUM_PRODUCT_ID) throw badReceipt();
			return `${transaction.environment}:${transaction.originalTransactionId}`;
		},
		async standingOf(reference, now) {
			const [name, id] = reference.split(':');
			const environment = environmentField.parse(name);
			if (environment === 'Sandbox' && settings.TEST_PURCHASES === 'refuse')
				throw testPurchase();
			const item = await fetchStatus(settings, environment, id, now);
			return readStanding((await verifiers())[environment], item);
		},
	};
}
