import type { WaitingCounts } from '@journal/core';
import { skipToken } from '@reduxjs/toolkit/query';

import { useCouple } from '@/hooks/circles/use-couple';
import { revealsApi } from '@/store/reveals/reveals-api';

const NONE: WaitingCounts = { memories: 0, questions: 0 };

export function useWaitingCounts(): WaitingCounts {
	const { isPaired, isReadOnly } = useCouple();
	return (
		revealsApi.useWaitingCountsQuery(isPaired && !isReadOnly ? {} : skipToken).currentData ??
		NONE
	);
}
