import { isUnderWay, type Reveal, type RevealKind } from '@journal/core';
import { router } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactNode } from 'react';

import { Row, RowGroup } from '@/components/ui/rows';
import { useSideDraft } from '@/hooks/reveals/use-side-draft';
import { useDraftKeys } from '@/hooks/use-draft';
import { revealPath } from '@/store/reveals/reveal-writes';
import { sideDraftPrefix } from '@/store/reveals/side-draft';

function StrayDraft({ kind, id }: { readonly kind: RevealKind; readonly id: string }): ReactNode {
	return (
		<Row
			icon={FilePen}
			title="Your unsent words"
			detail={useSideDraft(kind, id).value?.topic}
			onPress={() => router.push(revealPath(kind, id))}
		/>
	);
}

interface Props {
	readonly kind: RevealKind;
	readonly listed: readonly Reveal[];
}

/** Leads to drafts on this device whose memory or question has closed or gone. */
export function StrayDrafts({ kind, listed }: Props): ReactNode {
	const prefix = sideDraftPrefix(kind);
	const ids = useDraftKeys(prefix)
		.map((key) => key.slice(prefix.length))
		.filter((id) => !listed.some((reveal) => reveal.id === id && isUnderWay(reveal)));
	if (ids.length === 0) return null;
	return (
		<RowGroup>
			{ids.map((id) => (
				<StrayDraft key={id} kind={kind} id={id} />
			))}
		</RowGroup>
	);
}
