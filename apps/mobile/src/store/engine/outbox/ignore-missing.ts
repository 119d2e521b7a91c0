import { toAppError } from '@/store/engine/app-error';

/** For taking something back: what is already gone needs no taking back. */
export async function ignoreMissing<Result>(request: Promise<Result>): Promise<Result | undefined> {
	try {
		return await request;
	} catch (error) {
		if (toAppError(error).status !== 404) throw error;
		return undefined;
	}
}
