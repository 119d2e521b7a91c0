import type { ReactNode } from 'react';

import { Section } from '@/components/layout/section';
import { Segmented } from '@/components/ui/segmented';
import { useSession } from '@/hooks/use-session';

const APPEARANCES = [
	{ value: 'system', label: 'System' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
] as const;

export function AppearanceSection(): ReactNode {
	const { appearance, setAppearance } = useSession();
	return (
		<Section title="Appearance">
			<Segmented
				label="Appearance"
				options={APPEARANCES}
				value={appearance}
				onChange={setAppearance}
			/>
		</Section>
	);
}
