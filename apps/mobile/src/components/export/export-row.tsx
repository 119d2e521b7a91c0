import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExportStatus } from '@/components/export/export-status';
import { Row } from '@/components/ui/rows';
import { useExport } from '@/hooks/export/use-export';

export function ExportRow(): ReactNode {
	const exporting = useExport();
	return (
		<View>
			<Row
				icon={Download}
				title="Export"
				detail="Your writing and photos, in one ZIP file"
				isDisabled={exporting.isBusy}
				onPress={exporting.start}
			/>
			{(exporting.progress || exporting.error) && (
				<View className="px-4 pb-3">
					<ExportStatus of={exporting} />
				</View>
			)}
		</View>
	);
}
