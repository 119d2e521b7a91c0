import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SOFT_GROUND } from '@/constants/grounds';
import { useCouple } from '@/hooks/circles/use-couple';
import { haptics } from '@/services/haptics';
import type { Audience } from '@/store/entries/audience';

interface ChoiceProps {
	readonly icon: LucideIcon;
	readonly title: string;
	readonly detail: string;
	readonly isChosen: boolean;
	readonly isDisabled?: boolean;
	readonly onPress: () => void;
}

function Choice({ icon, title, detail, isChosen, isDisabled, onPress }: ChoiceProps): ReactNode {
	return (
		<Touchable
			role="radio"
			aria-checked={isChosen}
			disabled={isDisabled}
			onPress={onPress}
			className={`flex-row items-center gap-3 rounded-xl border p-4 ${isChosen ? 'border-foreground' : 'border-border'}`}
		>
			<Icon icon={icon} />
			<View className="flex-1 gap-0.5">
				<Text variant="label" className="text-[16px]">
					{title}
				</Text>
				<Text variant="caption">{detail}</Text>
			</View>
			<View className="w-5">{isChosen && <Icon icon={Check} />}</View>
		</Touchable>
	);
}

interface Props {
	readonly isShared: boolean;
	readonly onChange: (audience: Audience) => void;
}

/** Always says who will read the page: in the partner's colour when they will. */
export function AudienceControl({ isShared, onChange }: Props): ReactNode {
	const { partner, openCircleId, isReadOnly } = useCouple();
	const [isOpen, setIsOpen] = useState(false);
	const name = partner && !isReadOnly ? partner.name : 'your partner';
	const role = isShared ? partner?.role : undefined;
	const label = isShared ? `Shared with ${name}` : 'Just for me';

	function choose(audience: Audience): void {
		haptics.tick();
		onChange(audience);
		setIsOpen(false);
	}

	return (
		<>
			<Touchable
				aria-label={`Who will read this: ${label}`}
				onPress={() => setIsOpen(true)}
				className={`min-h-11 shrink flex-row items-center gap-1.5 rounded-full px-3 ${role ? SOFT_GROUND[role] : 'bg-default'}`}
			>
				<Icon icon={isShared ? UsersRound : LockKeyhole} size={16} tone={role} />
				<Text variant="label" tone={role} numberOfLines={1} className="shrink text-[14px]">
					{label}
				</Text>
				<Icon icon={ChevronDown} size={14} tone={role} />
			</Touchable>
			<Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Who will read this?">
				<View role="radiogroup" aria-label="Who will read this" className="gap-2">
					<Choice
						icon={UsersRound}
						title="Shared"
						detail={
							openCircleId
								? `You and ${name}, on your Timeline.`
								: 'Pair with your partner to share.'
						}
						isChosen={isShared}
						isDisabled={!openCircleId}
						onPress={() => choose(openCircleId)}
					/>
					<Choice
						icon={LockKeyhole}
						title="Just for me"
						detail="Only you. It leaves no trace on the Timeline."
						isChosen={!isShared}
						onPress={() => choose(null)}
					/>
				</View>
			</Sheet>
		</>
	);
}
