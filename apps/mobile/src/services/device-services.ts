import type { Method } from '@journal/core';

export type Cancel = () => void;

export interface KeyValueStorage {
	keys(): Promise<readonly string[]>;
	get(key: string): Promise<string | null>;
	set(key: string, value: string): Promise<void>;
	/** Leaves out the keys that hold nothing. */
	getMany(keys: readonly string[]): Promise<ReadonlyMap<string, string>>;
	/** After a failure, some of them may be stored. */
	setMany(pairs: [key: string, value: string][]): Promise<void>;
	remove(keys: readonly string[]): Promise<void>;
	/** Reports the keys that another browser tab changes. */
	watch(listener: (key: string) => void): Cancel;
}

export interface Cipher {
	seal(text: string): Promise<string>;
	open(sealed: string): Promise<string>;
}

export interface Secret {
	read(): Promise<string | null>;
	write(value: string): Promise<void>;
	clear(): Promise<void>;
}

export interface Upload {
	readonly form: FormData;
	readonly bytes: number;
}

export interface HttpRequest {
	readonly method: Method;
	readonly url: string;
	readonly token?: string;
	readonly query?: unknown;
	readonly body?: unknown;
	readonly timeoutMs: number;
	/** The media type of a file. A reply of that type has its bytes as its body. */
	readonly fileType?: string;
	readonly onProgress?: (fraction: number) => void;
}

export interface HttpReply {
	readonly status: number;
	readonly body: unknown;
	readonly retryAfter?: string;
}

/** Resolves for every status, and rejects only when no reply came. */
export type Http = (request: HttpRequest) => Promise<HttpReply>;

export interface SocketListener {
	/** Sent as soon as the socket opens. */
	readonly hello: string;
	onMessage(text: string): void;
	onClose(code: number): void;
}

export interface PickedPhoto {
	readonly uri: string;
	readonly width: number;
	readonly height: number;
}

/** The app's own copies of photos, by file name. A file is whole, or not there. */
export interface PhotoFiles {
	/** Copies a picked photo, or one of these files by its `uriOf`. */
	keep(name: string, sourceUri: string): Promise<void>;
	/** Rejects unless the address answers with a JPEG. */
	download(name: string, url: string): Promise<void>;
	/** What the address answers with, without keeping it. Null for a 404. */
	fetchBytes(url: string): Promise<Uint8Array | null>;
	read(name: string): Promise<Uint8Array | null>;
	write(name: string, bytes: Uint8Array): Promise<void>;
	/** A small JPEG of the photo, without metadata. */
	thumbnailOf(name: string): Promise<Uint8Array>;
	/** An address that an image view can show. */
	uriOf(name: string): Promise<string | null>;
	uploadOf(name: string): Promise<Upload | null>;
	names(): Promise<readonly string[]>;
	remove(name: string): Promise<void>;
}

export interface Clock {
	now(): number;
	after(ms: number, task: () => void): Cancel;
	timeZone(): string;
}

export interface Random {
	uuid(): string;
	/** From the system's cryptographic source. */
	bytes(count: number): Uint8Array;
	/** From 0 up to 1. */
	fraction(): number;
}

/** All that the store needs from the world. Tests pass their own and run the same store in Node. */
export interface DeviceServices {
	readonly storage: KeyValueStorage;
	/** Holds the copy of the journal. On a phone it is the same storage. */
	readonly copyStorage: KeyValueStorage;
	readonly cipher: Cipher;
	readonly token: Secret;
	/** A name has only letters, digits, dots and dashes. */
	readonly secretNamed: (name: string) => Secret;
	readonly http: Http;
	readonly openSocket: (url: string, listener: SocketListener) => Cancel;
	readonly photoFiles: PhotoFiles;
	readonly clock: Clock;
	readonly random: Random;
	readonly defaultServer: string;
	/** What the account's list of devices calls this one. */
	readonly deviceName: () => Promise<string>;
	/** Resolves once the first screen is up. */
	readonly firstPaint: () => Promise<void>;
}
