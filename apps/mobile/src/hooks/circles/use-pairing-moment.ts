import { useEffect, useRef } from 'react';

import { useCouple } from '@/hooks/circles/use-couple';
import { FIRST_STEPS, useFirstSteps } from '@/hooks/circles/use-first-steps';
import { useAppSelector, useRuntime } from '@/hooks/use-runtime';
import { useToast } from '@/hooks/use-toast';
import { haptics } from '@/services/haptics';

/** Notices two people becoming a circle, whichever screen is open. */
export function usePairingMoment(): void {
	const { session } = useRuntime();
	const { me, partner, isPaired } = useCouple();
	const hasInvitation = useAppSelector((state) => state.session.invitation !== null);
	const [steps, setSteps] = useFirstSteps();
	const toast = useToast();
	const waitingId = useRef('');

	const needsSteps = me.id !== '' && !isPaired && steps.length < FIRST_STEPS.length;
	useEffect(() => {
		if (needsSteps) setSteps(FIRST_STEPS);
	}, [needsSteps, setSteps]);

	useEffect(() => {
		if (isPaired && hasInvitation) void session.setInvitation(null);
	}, [isPaired, hasInvitation, session]);

	useEffect(() => {
		if (isPaired && waitingId.current === me.id) {
			haptics.success();
			if (me.role === 'creator') toast(`${partner?.name || 'Your partner'} has joined`);
		}
		waitingId.current = isPaired ? '' : me.id;
	}, [isPaired, me, partner, toast]);
}
