import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';

import { TitledGroup } from '@/components/layout/titled-group';
import { Row, RowGroup } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';

export function PremiumBenefits(): ReactNode {
	return (
		<TitledGroup title="What it adds">
			<RowGroup>
				<Row
					icon={Sparkles}
					title="Weekly insights"
					detail="What lifts you, drains you and keeps coming back"
				/>
				<Row
					icon={HeartHandshake}
					title="Your partner’s week"
					detail="A gentle summary, every Monday"
				/>
				<Row icon={Tags} title="Smart tags" detail="On your shared entries" />
				<Row icon={Images} title="Five photos an entry" detail="Instead of one" />
			</RowGroup>
			<Text variant="caption" className="px-1">
				Everything you do together stays free. Insights and tags understand English, and
				never read Just for me. If Premium ends, you keep your photos and past insights.
			</Text>
		</TitledGroup>
	);
}
