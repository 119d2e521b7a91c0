import {
	ideaCostField,
	ideaDurationField,
	ideaSettingField,
	TAG_LABELS,
	type IdeaTags,
} from '@journal/core';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';

const OPTIONS = {
	setting: ideaSettingField.options,
	cost: ideaCostField.options,
	duration: ideaDurationField.options,
};

interface Props {
	readonly name: keyof IdeaTags;
	readonly tags: IdeaTags;
	readonly onChange: (change: Partial<IdeaTags>) => void;
}

/** One choice or none. Pressing the chosen chip clears it. */
export function TagChips({ name, tags, onChange }: Props): ReactNode {
	return OPTIONS[name].map((tag) => (
		<Chip
			key={tag}
			label={TAG_LABELS[tag]}
			isSelected={tags[name] === tag}
			onPress={() => onChange({ [name]: tags[name] === tag ? null : tag })}
		/>
	));
}
