import { render, screen } from '@testing-library/react-native';

import { AppFrame } from '@/components/layout/app-frame';
import { StorePurchasePanel } from '@/components/premium/purchase-panel';
import { StoreProvider } from '@/providers/store-provider';

import { press } from './screens/gestures';
import { openApp, server } from './screens/open-app';

test('the local purchase turns Premium on for both, and the partner’s switch turns it off', async () => {
	const { a, b } = await server.pair();
	await openApp({ as: a, route: '/premium' });
	await press('Turn on Premium');
	await screen.findByText('Premium is on for you both');
	expect((await b.call('getMe')).circle.premium).toBe(true);
	await b.call('reportPurchase', { body: { store: 'local', active: false } });
	await screen.findByRole('button', { name: 'Turn on Premium' });
});

test('offline, the purchase says so and changes nothing', async () => {
	const { a } = await server.pair();
	const device = await openApp({ as: a, route: '/premium' });
	await screen.findByRole('button', { name: 'Turn on Premium' });
	device.setOnline(false);
	await press('Turn on Premium');
	await screen.findByText('Needs a connection');
	expect((await a.call('getMe')).circle.premium).toBe(false);
});

test('the paywall shows the store’s price, and puts each outcome in plain words', async () => {
	const billing = {
		store: 'apple',
		getStatus: jest
			.fn()
			.mockRejectedValueOnce(new Error('E_NETWORK'))
			.mockResolvedValue({ isActive: false, price: '£3.99 a month' }),
		purchase: jest
			.fn()
			.mockRejectedValueOnce(new Error('SKErrorDomain 0'))
			.mockResolvedValue('pending'),
		restore: async () => 'nothing',
	};
	await openApp();
	screen.unmount();
	render(
		<StoreProvider>
			<AppFrame>
				<StorePurchasePanel billing={billing} />
			</AppFrame>
		</StoreProvider>,
	);
	await press('Try again');
	await press('Subscribe for £3.99 a month');
	await screen.findByText('The store couldn’t finish that. Please try again.');
	await press('Subscribe for £3.99 a month');
	await screen.findByText(/waiting for approval or payment/);
	await press('Restore purchase');
	await screen.findByText(/no subscription to restore/);
});
