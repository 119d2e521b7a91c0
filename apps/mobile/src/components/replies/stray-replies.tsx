import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LeftoverCard } from '@/components/reveals/leftover-card';
import { Row, RowGroup } from '@/components/ui/rows';
import { useStrayReplyKeys } from '@/hooks/replies/use-stray-reply-keys';
import { useDraft } from '@/hooks/use-draft';
import { useAppSelector } from '@/hooks/use-runtime';
import { readReplyDraftKey, replyDraftSchema } from '@/store/replies/reply-draft';
import { selectReveals } from '@/store/reveals/reveal-selectors';

function StrayReplyCard({ draftKey }: { readonly draftKey: string }): ReactNode {
	const draft = useDraft(draftKey, replyDraftSchema, { text: '' });
	return (
		<LeftoverCard
			title="This reply can’t be sent any more"
			leftover={{
				text: draft.value.text,
				change: (text) => draft.setValue({ text }),
				clear: async () => draft.discard(),
			}}
		/>
	);
}

/** On the page of an entry or reveal, also one that has gone: what I was writing under it. */
export function StrayReplyCards({ to }: { readonly to: string }): ReactNode {
	return useStrayReplyKeys()
		.filter((key) => readReplyDraftKey(key).to === to)
		.map((key) => <StrayReplyCard key={key} draftKey={key} />);
}

function StrayReplyRow({ to }: { readonly to: string }): ReactNode {
	const subject = useAppSelector((state) => selectReveals(state).get(to)?.kind ?? 'entry');
	return (
		<Row
			icon={FilePen}
			title="Your unsent reply"
			onPress={() => router.push(`/${subject}/${to}`)}
		/>
	);
}

/** Leads to those pages. */
export function StrayReplyRows(): ReactNode {
	const ids = new Set(useStrayReplyKeys().map((key) => readReplyDraftKey(key).to));
	if (ids.size === 0) return null;
	return (
		<View className="pb-3">
			<RowGroup>
				{[...ids].map((to) => (
					<StrayReplyRow key={to} to={to} />
				))}
			</RowGroup>
		</View>
	);
}
