import { toAppError } from '@/store/engine/app-error';

/** For a delete: what is already gone needs no deleting. */
export async function ignoreMissing(request: Promise<unknown>): Promise<void> {
	try {
		await request;
	} catch (error) {
		if (toAppError(error).status !== 404) throw error;
	}
}
