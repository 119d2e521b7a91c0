import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';

import { PREMIUM_PRODUCT_ID } from '@journal/core';

import { readJwt, serve, tempFile } from './loopback';
import { createTestCa } from './test-ca';

interface ApplePurchase {
	accountId?: string;
	expiresAt: number;
	/** 1 active, 2 expired, 3 billing retry, 4 grace period, 5 revoked. */
	status?: number;
	renews?: boolean;
	graceUntil?: number;
	/** Replaces fields of the signed transaction. */
	transaction?: Record<string, unknown>;
	signer?: ReturnType<typeof createTestCa>;
	fault?: { status: number } | 'silence';
}

/** "Get All Subscription Statuses" of the App Store Server API, signed by a test CA. */
export async function mockAppStore(now: () => Date) {
	const ca = createTestCa();
	const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
	const purchases = new Map<string, ApplePurchase>();

	function signedItem(id: string, purchase: ApplePurchase) {
		const { status = 1, renews = true, signer = ca } = purchase;
		const common = {
			originalTransactionId: id,
			productId: PREMIUM_PRODUCT_ID,
			environment: purchase.transaction?.environment ?? 'Production',
			signedDate: now().getTime(),
		};
		return {
			originalTransactionId: id,
			status,
			signedTransactionInfo: signer.sign({
				...common,
				bundleId: 'app.couplesjournal',
				type: 'Auto-Renewable Subscription',
				appAccountToken: purchase.accountId,
				expiresDate: purchase.expiresAt,
				revocationDate: status === 5 ? now().getTime() : undefined,
				...purchase.transaction,
			}),
			signedRenewalInfo: signer.sign({
				...common,
				autoRenewStatus: Number(renews),
				gracePeriodExpiresDate: purchase.graceUntil,
			}),
		};
	}

	function isAuthorised(authorization = ''): boolean {
		const jwt = readJwt(authorization, keys.publicKey);
		return (
			jwt?.kid === 'KEY1234567' &&
			jwt.iss === 'sample-issuer' &&
			jwt.aud === 'appstoreconnect-v1' &&
			jwt.bid === 'app.couplesjournal' &&
			Number(jwt.exp) > now().getTime() / 1000 &&
			Number(jwt.exp) - Number(jwt.iat) <= 3600
		);
	}

	const serveEnvironment = (environment: string) =>
		serve(
			createServer((request, response) => {
				if (!isAuthorised(request.headers.authorization))
					return response.writeHead(401).end();
				const id = request.url?.replace('/inApps/v1/subscriptions/', '') ?? '';
				const purchase = purchases.get(id);
				if (
					!purchase ||
					(purchase.transaction?.environment ?? 'Production') !== environment
				) {
					return response.writeHead(404).end('{"errorCode":4040010}');
				}
				if (purchase.fault === 'silence') return;
				if (purchase.fault) return response.writeHead(purchase.fault.status).end();
				const data = [{ lastTransactions: [signedItem(id, purchase)] }];
				return response.end(JSON.stringify({ environment, data }));
			}),
		);

	/** Change the returned `purchase` to change what Apple says from then on. */
	function sell(purchase: ApplePurchase) {
		const id = String(2_000_000_000 + purchases.size);
		purchases.set(id, purchase);
		return { purchase, receipt: signedItem(id, purchase).signedTransactionInfo };
	}
	const env = {
		APP_STORE_URL: (await serveEnvironment('Production')).url,
		APP_STORE_SANDBOX_URL: (await serveEnvironment('Sandbox')).url,
		APP_STORE_KEY_FILE: tempFile(keys.privateKey.export({ type: 'pkcs8', format: 'pem' })),
		APP_STORE_KEY_ID: 'KEY1234567',
		APP_STORE_ISSUER_ID: 'sample-issuer',
		APP_STORE_APPLE_ID: '1234567890',
		APP_STORE_ROOT_FILE: tempFile(ca.root),
	};
	return { env, sell };
}
