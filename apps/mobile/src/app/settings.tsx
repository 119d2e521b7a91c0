import type { ReactNode } from 'react';

import { AccountSection } from '@/components/account/account-section';
import { CircleSection } from '@/components/account/circle-section';
import { DevicesSection } from '@/components/account/devices-section';
import { PrivacyLink } from '@/components/account/privacy-link';
import { ProfileSection } from '@/components/account/profile-section';
import { ThemeChoice } from '@/components/account/theme-choice';
import { BelowScreen } from '@/components/layout/below-screen';
import { InnerPage } from '@/components/layout/inner-page';
import { NoticeSettings } from '@/components/notices/notice-settings';

export default function SettingsScreen(): ReactNode {
	return (
		<InnerPage title="Settings">
			<ProfileSection />
			<ThemeChoice />
			<NoticeSettings />
			<BelowScreen>
				<CircleSection />
				<DevicesSection />
				<AccountSection />
				<PrivacyLink />
			</BelowScreen>
		</InnerPage>
	);
}
