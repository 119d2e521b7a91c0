import type { StoreName } from '@journal/core';

import type { Env } from '../../config';
import { readServiceSettings } from '../service-settings';

import { appStore, appStoreSettings } from './app-store';
import { playSettings, playStore } from './play-store';
import type { Store } from './store';

type Stores = Partial<Record<StoreName, Store>>;

const opened = new WeakMap<Env, Stores>();

/** The stores that have credentials, opened once for each server. */
export function storesOf(env: Env): Stores {
	const known = opened.get(env);
	if (known) return known;
	const apple = readServiceSettings('APP_STORE_', appStoreSettings, env);
	const google = readServiceSettings('PLAY_', playSettings, env);
	const stores = { apple: apple && appStore(apple), google: google && playStore(google) };
	opened.set(env, stores);
	return stores;
}
