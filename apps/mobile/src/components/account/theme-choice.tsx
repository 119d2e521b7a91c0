import type { ReactNode } from 'react';

import { TitledGroup } from '@/components/layout/titled-group';
import { Segmented } from '@/components/ui/segmented';
import { useSession } from '@/hooks/account/use-session';

const APPEARANCES = [
	{ value: 'system', label: 'System' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
] as const;

export function ThemeChoice(): ReactNode {
	const { appearance, setAppearance } = useSession();
	return (
		<TitledGroup title="Appearance">
			<Segmented
				label="Appearance"
				options={APPEARANCES}
				value={appearance}
				onChange={setAppearance}
			/>
		</TitledGroup>
	);
}
