import { isUnderWay } from '@journal/core';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Feather from 'lucide-react-native/icons/feather';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NewReplyMark } from '@/components/replies/new-reply-mark';
import { Badge, PendingMark } from '@/components/ui/badge';
import type { Tone } from '@/hooks/use-theme-colours';
import type { RevealView } from '@/store/reveals/reveal-view';
import { isNudged } from '@/store/reveals/waiting';

interface Status {
	readonly label: string;
	readonly icon?: LucideIcon;
	readonly tone?: Tone;
}

function statusesOf({ reveal, couple, stage, mine, theirs }: RevealView): Status[] {
	if (reveal.state === 'revealed') {
		return stage === 'sealed'
			? [{ label: 'Open the envelope', icon: Mail, tone: 'inverse' }, { label: 'Revealed' }]
			: [{ label: 'Revealed', icon: MailOpen }];
	}
	if (reveal.state === 'passed') return [{ label: 'Set aside' }];
	if (!isUnderWay(reveal)) return [{ label: 'Removed · your draft is kept', icon: Lock }];
	if (couple.isReadOnly) return [{ label: 'Never opened', icon: Lock }];
	if (mine.isCommitted) return [{ label: 'Waiting for partner', icon: Hourglass }];

	const waiting: Status = { label: 'Waiting for you', icon: Feather, tone: couple.me.role };
	const label = reveal.kind === 'memory' ? 'Partner finished' : 'Partner answered';
	const tone = couple.partner?.role;
	return [
		waiting,
		...(theirs.isCommitted ? [{ label, tone }] : []),
		...(isNudged(reveal, couple.partner?.id)
			? [{ label: 'Nudged you', icon: Bell, tone }]
			: []),
	];
}

export function StatusBadges({ view }: { readonly view: RevealView }): ReactNode {
	const statuses = statusesOf(view);
	return (
		<View className="flex-row flex-wrap gap-1.5">
			{statuses.map((status) => (
				<Badge key={status.label} {...status} />
			))}
			<NewReplyMark to={[view.reveal.id]} />
			{view.mine.isPending && <PendingMark />}
		</View>
	);
}
