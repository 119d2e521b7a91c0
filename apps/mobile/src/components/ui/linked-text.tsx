import { Link } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { splitAtLinks } from '@/utils/links';

const UNDERLINED = { textDecorationLine: 'underline' } as const;

/** Goes inside a `Text`: the writing, with its http and https links open to a tap. */
export const LinkedText = memo(function LinkedText({ text }: { readonly text: string }): ReactNode {
	return splitAtLinks(text).map(({ text: part, href }, index) =>
		href ? (
			<Link key={index} href={href} target="_blank" rel="noreferrer" style={UNDERLINED}>
				{part}
			</Link>
		) : (
			part
		),
	);
});
