import type { ReactNode } from 'react';

import { InnerPage } from '@/components/layout/inner-page';
import { AccountSection } from '@/components/settings/account-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { CircleSection } from '@/components/settings/circle-section';
import { NoticeSettings } from '@/components/settings/notice-settings';
import { ProfileSection } from '@/components/settings/profile-section';

export default function SettingsScreen(): ReactNode {
	return (
		<InnerPage title="Settings">
			<ProfileSection />
			<AppearanceSection />
			<NoticeSettings />
			<CircleSection />
			<AccountSection />
		</InnerPage>
	);
}
