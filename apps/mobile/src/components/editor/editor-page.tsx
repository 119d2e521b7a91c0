import { LIMITS } from '@journal/core';
import type { ReactNode } from 'react';

import { AttachedPhotos } from '@/components/editor/attached-photos';
import { AudienceControl } from '@/components/editor/audience-control';
import { EditorTools } from '@/components/editor/editor-tools';
import { PageHead } from '@/components/editor/page-head';
import { WritingInput } from '@/components/layout/writing-input';
import { WritingPage } from '@/components/layout/writing-page';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import type { EntryEditor } from '@/hooks/use-entry-editor';

export function EditorPage({ editor }: { readonly editor: EntryEditor }): ReactNode {
	const { draft, change, photos } = editor;
	return (
		<WritingPage
			onBack={editor.leave}
			header={
				<AudienceControl
					isShared={editor.isShared}
					onChange={(sharedIn) => change({ sharedIn })}
				/>
			}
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
					<InlineError message={editor.problem} />
					<AttachedPhotos
						photos={draft.photos}
						preparing={photos.preparing}
						onChange={(kept) => change({ photos: kept })}
					/>
					<EditorTools editor={editor} />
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
