/** A file that the person chose. It is read by ranges, so its size does not matter. */
export interface PickedFile {
	readonly name: string;
	readonly size: number;
	read(offset: number, length: number): Promise<Uint8Array>;
	close(): void;
}
