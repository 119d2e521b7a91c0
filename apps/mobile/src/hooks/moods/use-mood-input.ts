import { moodId } from '@journal/core';
import { useState } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { toAppError } from '@/store/engine/app-error';
import { logMood } from '@/store/moods/log-mood';
import { selectMoods } from '@/store/moods/mood-selectors';

export interface MoodInput {
	readonly logged: number | undefined;
	readonly error: string | null;
	/** For a `MoodSlider`. */
	readonly slider: {
		readonly value: number | null;
		readonly onChange: (value: number) => void;
		readonly onCommit: (value: number) => void;
	};
}

/** My mood of a day, and the means to log it. */
export function useMoodInput(circleId: string, dayKey: string): MoodInput {
	const runtime = useRuntime();
	const id = moodId({ circleId, dayKey, userId: useCouple().me.id });
	const logged = useAppSelector((state) => selectMoods(state).get(id)?.value);
	// Where the finger is, until the outbox has the value.
	const [held, setHeld] = useState<number | null>(null);
	const [error, setError] = useState<string | null>(null);

	function onCommit(value: number): void {
		setError(null);
		void logMood(runtime, { circleId, dayKey, value })
			.catch((thrown) => setError(toAppError(thrown).message))
			.finally(() => setHeld((current) => (current === value ? null : current)));
	}

	return {
		logged,
		error,
		slider: { value: held ?? logged ?? null, onChange: setHeld, onCommit },
	};
}
