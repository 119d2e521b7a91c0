import type { Circle, Me } from '@journal/core';

function circlesOf(me: Me): Circle[] {
	return [...(me.circle ? [me.circle] : []), ...me.pastCircles];
}

/** A circle whose joining was lost can be joined again, by anyone who is given its code. */
function isSameCircle(one: Circle, other: Circle): boolean {
	const people = ({ members }: Circle): string => members.map(({ id }) => id).join();
	return one.id === other.id && people(one) === people(other);
}

export function unknownCircles(served: Me, held: Me): Circle[] {
	return circlesOf(held).filter(
		(circle) =>
			circle.members.length === 2 &&
			!circlesOf(served).some((other) => isSameCircle(circle, other)),
	);
}

/** Without `held`, the device and the server agree. */
export function isOpenForBoth(circleId: string, { circle }: Me, held: Me | undefined): boolean {
	if (circle?.id !== circleId) return false;
	return !held || (held.circle !== null && isSameCircle(held.circle, circle));
}

/** A circle that the server no longer knows shows as a closed one, and one that was left not at all. */
export function meAsKnown(
	served: Me,
	held: Me | undefined,
	leftIds: ReadonlySet<string>,
	lostAt: string,
): Me {
	const unknown = (held ? unknownCircles(served, held) : []).map((circle) => ({
		...circle,
		closedAt: circle.closedAt ?? lostAt,
	}));
	const isLeft = served.circle !== null && leftIds.has(served.circle.id);
	return {
		...served,
		...(isLeft && { circle: null, pairCode: null, user: { ...served.user, circleId: null } }),
		pastCircles: [...unknown, ...served.pastCircles],
	};
}
