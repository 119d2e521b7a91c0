import { getRandomValues } from 'expo-crypto';

import { uuidFrom } from '@/utils/uuid';

import { cipher } from './cipher';
import { copyStorage } from './copy-storage';
import { deviceName } from './device-name';
import type { DeviceServices } from './device-services';
import { firstPaint } from './first-paint';
import { defaultServer } from './host';
import { http } from './http';
import { photoFiles } from './photo-files';
import { secretNamed } from './secret';
import { openSocket } from './socket';
import { storage } from './storage';
import { deviceTimeZone } from './time-zone';

export const device: DeviceServices = {
	storage,
	copyStorage,
	cipher,
	token: secretNamed('journal.token'),
	secretNamed,
	http,
	openSocket,
	photoFiles,
	defaultServer,
	deviceName,
	firstPaint: () => firstPaint,
	clock: {
		now: () => Date.now(),
		after(ms, task) {
			const timer = setTimeout(task, ms);
			return () => clearTimeout(timer);
		},
		timeZone: deviceTimeZone,
	},
	random: {
		// Browsers withhold randomUUID from a page served over plain HTTP on a home network.
		uuid: () => uuidFrom(getRandomValues(new Uint8Array(16))),
		bytes: (count) => getRandomValues(new Uint8Array(count)),
		fraction: Math.random,
	},
};
