import { coverOf, excerptOf, isOpened, LIMITS, textBy, topicOf } from '@journal/core';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Thumbnail } from '@/components/photos/thumbnail';
import { NewReplyMark } from '@/components/replies/new-reply-mark';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { WaveBanner } from '@/components/ui/wave-banner';
import { useAuthors } from '@/hooks/circles/use-authors';
import type { ShownReveal } from '@/store/reveals/reveal-selectors';
import { revealPath } from '@/store/reveals/reveal-writes';
import { shortName } from '@/utils/names';
import { dotted } from '@/utils/wording';

interface Props {
	readonly reveal: ShownReveal;
	readonly when?: string;
	/** It leaves out the two sides. */
	readonly isCompact?: boolean;
}

function Sides({ reveal }: Pick<Props, 'reveal'>): ReactNode {
	return useAuthors().map(({ id, role, label }) => {
		const text = textBy(reveal, id)?.text;
		if (!text) return null;
		return (
			<Text key={id} variant="excerpt" numberOfLines={2}>
				<Text variant="label" tone={role} className="text-[14px]">
					{shortName(label)}
				</Text>
				{`  ${excerptOf(text, LIMITS.excerpt)}`}
			</Text>
		);
	});
}

/** Until the envelope is opened, it shows nothing of what is in it. */
function RevealFace({ reveal, when, isCompact = false }: Props): ReactNode {
	const isMemory = reveal.kind === 'memory';
	const cover = coverOf(reveal);
	return (
		<>
			{cover && (
				<Thumbnail
					path={cover.path}
					className="rounded-none"
					style={isCompact ? { height: 56 } : { aspectRatio: 2 }}
				/>
			)}
			{isMemory && !cover && <WaveBanner seed={reveal.id} height={36} />}
			<View className="gap-1.5 px-4 py-3">
				<Text variant="caption">{dotted(isMemory ? 'Memory' : 'Question', when)}</Text>
				<Text variant="title" numberOfLines={3} className="text-[18px] leading-[24px]">
					{topicOf(reveal)}
				</Text>
				{isOpened(reveal) ? (
					!isCompact && <Sides reveal={reveal} />
				) : (
					<Badge icon={Mail} tone="foreground" label="Still sealed" />
				)}
				<NewReplyMark to={[reveal.id]} />
			</View>
		</>
	);
}

/** A revealed memory or question inside its day's card. */
export function DayReveal({ reveal }: Pick<Props, 'reveal'>): ReactNode {
	return (
		<View className="overflow-hidden rounded-xl border border-border">
			<RevealFace reveal={reveal} />
		</View>
	);
}

/** The same as a card of its own, which opens it. */
export function RevealCard({
	className = '',
	...face
}: Props & { readonly className?: string }): ReactNode {
	const { kind, id } = face.reveal;
	return (
		<Card className={`p-0 ${className}`} onPress={() => router.push(revealPath(kind, id))}>
			<RevealFace {...face} />
		</Card>
	);
}
