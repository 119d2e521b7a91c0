import { differencesOf } from '@/store/engine/healing/differences';
import { writeFolderOf } from '@/store/engine/outbox/write-folder';
import type { Records } from '@/store/engine/records';

/** All but the copy. In a browser, the first three folders are in another storage. */
export async function eraseRecords(account: Records): Promise<void> {
	const folders = [
		differencesOf(account),
		writeFolderOf(account, 'outbox').background,
		writeFolderOf(account, 'receipts').background,
		account,
	];
	for (const folder of folders) await folder.remove(await folder.names());
}
