import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FieldsProps } from '@/components/events/when-fields';
import { Chip } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useCouple } from '@/hooks/circles/use-couple';

interface Props extends FieldsProps {
	readonly wasSpun: boolean;
	readonly isSpinHidden: boolean;
}

function OrganiserField({ fields, onChange, wasSpun, isSpinHidden }: Props): ReactNode {
	const { me, partner } = useCouple();
	const choices = [
		...(wasSpun ? [] : [{ id: null, name: 'Decide later' }]),
		{ id: me.id, name: 'Me' },
		...(partner ? [partner] : []),
	];
	return (
		<View role="group" aria-label="Organiser" className="gap-1">
			<Text variant="label" className="px-1">
				Organiser
			</Text>
			<View className="flex-row flex-wrap gap-x-2">
				{(isSpinHidden ? [] : choices).map(({ id, name }) => (
					<Chip
						key={id ?? name}
						label={name}
						isSelected={fields.organiserId === id}
						onPress={() => onChange({ organiserId: id })}
					/>
				))}
			</View>
			{wasSpun && (
				<Text variant="caption" className="px-1">
					{isSpinHidden
						? 'The wheel has spun. Watch it to see who.'
						: 'The wheel has chosen. If you change it, the plan will say so.'}
				</Text>
			)}
		</View>
	);
}

/** Who organises, whether it returns each year, and for an anniversary whether it is the start. */
export function KindFields(props: Props): ReactNode {
	const { fields, onChange } = props;
	const isAnniversary = fields.kind === 'anniversary';
	return (
		<>
			{(!isAnniversary || fields.organiserId !== null) && <OrganiserField {...props} />}
			<View className="-mx-3 -my-2">
				<SwitchRow
					title="Every year"
					detail={
						fields.recursYearly && fields.date.endsWith('-02-29')
							? 'On 28 February in years without a 29th'
							: undefined
					}
					value={fields.recursYearly}
					onChange={(recursYearly) => onChange({ recursYearly })}
				/>
				{isAnniversary && (
					<SwitchRow
						title="This is our start"
						detail="Your days together count from here"
						value={fields.isStart}
						onChange={(isStart) => onChange({ isStart })}
					/>
				)}
			</View>
		</>
	);
}
