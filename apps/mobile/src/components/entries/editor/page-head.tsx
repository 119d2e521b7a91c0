import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateLine } from '@/components/entries/editor/date-line';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { EntryEditor } from '@/hooks/entries/use-entry-editor';

/** The page's date, and the way to throw it away: first what is unsaved, then the entry itself. */
export function PageHead({ editor }: { readonly editor: EntryEditor }): ReactNode {
	const { base, resolves } = editor.draft;
	const canDelete = base !== null && resolves === undefined && !editor.isUnsaved;
	return (
		<View className="-mr-2 -mb-2 flex-row items-center gap-1">
			<DateLine value={editor.dayKey} onChange={(dayKey) => editor.change({ dayKey })} />
			<Text variant="caption" numberOfLines={1} className="flex-1 text-right">
				{editor.isRestored ? 'Draft restored' : ''}
			</Text>
			{editor.isUnsaved && (
				<IconButton icon={Trash} label="Discard draft" onPress={editor.discard} />
			)}
			{canDelete && <IconButton icon={Trash} label="Delete entry" onPress={editor.remove} />}
		</View>
	);
}
