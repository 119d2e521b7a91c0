import { LIMITS } from '@journal/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AttachedPhotos } from '@/components/entries/editor/attached-photos';
import { AudienceControl } from '@/components/entries/editor/audience-control';
import { AudienceNotice } from '@/components/entries/editor/audience-notice';
import { EditorTools } from '@/components/entries/editor/editor-tools';
import { PageHead } from '@/components/entries/editor/page-head';
import { WritingInput } from '@/components/layout/writing-input';
import { WritingPage } from '@/components/layout/writing-page';
import { MergeNotice } from '@/components/outbox/merge-notice';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import type { EntryEditor } from '@/hooks/entries/use-entry-editor';

/** On a shorter page, as on a small phone with the keyboard up, photos share the row of tools. */
const ROOMY_HEIGHT = 400;

export function EditorPage({ editor }: { readonly editor: EntryEditor }): ReactNode {
	const { draft, change, photos } = editor;
	const [isCramped, setIsCramped] = useState(false);
	return (
		<WritingPage
			onHeight={(height) => setIsCramped(height < ROOMY_HEIGHT)}
			onBack={editor.leave}
			header={<AudienceControl isShared={editor.isShared} onChange={editor.chooseAudience} />}
			actions={
				<Button
					label="Save"
					size="sm"
					isDisabled={photos.preparing > 0}
					onPress={editor.save}
				/>
			}
			footer={
				<>
					<AudienceNotice narrowing={editor.narrowing} />
					{draft.wasMerged && <MergeNotice />}
					<InlineError message={editor.problem} />
					<View className={isCramped ? 'flex-row items-end' : 'gap-1'}>
						<View className={isCramped ? 'max-w-1/2' : undefined}>
							<AttachedPhotos
								photos={draft.photos}
								preparing={photos.preparing}
								onChange={(kept) => change({ photos: kept })}
							/>
						</View>
						<View className={isCramped ? 'flex-1' : undefined}>
							<EditorTools editor={editor} />
						</View>
					</View>
				</>
			}
		>
			<PageHead editor={editor} />
			<WritingInput
				autoFocus
				label="Your entry"
				placeholder={editor.isShared ? 'How was your day?' : 'What’s on your mind?'}
				limit={LIMITS.entryText}
				value={draft.text}
				onChangeText={(text) => change({ text })}
			/>
		</WritingPage>
	);
}
