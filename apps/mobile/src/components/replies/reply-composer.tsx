import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { InlineError } from '@/components/ui/inline-error';
import { useNoticePermission } from '@/hooks/notices/use-notice-permission';
import { useAttempt } from '@/hooks/use-attempt';
import { useDraft } from '@/hooks/use-draft';
import { useRuntime } from '@/hooks/use-runtime';
import { haptics } from '@/services/haptics';
import { replyDraftKey, replyDraftSchema } from '@/store/replies/reply-draft';
import type { Thread } from '@/store/replies/reply-selectors';
import { addReply } from '@/store/replies/save-reply';

const BLANK = { text: '' };

interface Props {
	readonly thread: Thread;
	/** Hears when the field gains and loses the focus. */
	readonly onWriting: (isWriting: boolean) => void;
	readonly onSend: () => void;
}

export function ReplyComposer({ thread, onWriting, onSend }: Props): ReactNode {
	const runtime = useRuntime();
	const askForNotices = useNoticePermission();
	const draftKey = replyDraftKey(thread.to);
	const draft = useDraft(draftKey, replyDraftSchema, BLANK);
	const { run, error, clearError } = useAttempt();
	const { text } = draft.value;

	async function send(): Promise<void> {
		onSend();
		await addReply(runtime, thread, text, { draftKey });
		// Whatever was typed meanwhile begins the next reply.
		draft.setValue((now) =>
			now.text.startsWith(text) ? { text: now.text.slice(text.length) } : now,
		);
		haptics.tap();
		askForNotices();
	}

	// A phone's field grows with its text. A browser's does by `field-sizing`, or else has these rows.
	const rows = text ? 3 : 1;
	return (
		<>
			<InlineError message={error} />
			<View className="-mb-2 flex-row items-end gap-2">
				<TextInput
					multiline
					aria-label="Reply"
					aria-invalid={Boolean(error)}
					placeholder="Write a reply…"
					numberOfLines={process.env.EXPO_OS === 'web' ? rows : undefined}
					placeholderTextColorClassName="accent-muted"
					cursorColorClassName="accent-foreground"
					className="max-h-30 min-h-11 min-w-0 flex-1 rounded-3xl border border-border bg-surface px-4 py-2.25 font-writing text-[16px] leading-[24px] text-foreground focus:border-foreground web:field-sizing-content web:resize-none web:outline-none"
					value={text}
					onChangeText={(typed) => {
						draft.setValue({ text: typed });
						clearError();
					}}
					onFocus={() => onWriting(true)}
					onBlur={() => onWriting(false)}
				/>
				<IconButton
					icon={ArrowUp}
					label="Send reply"
					variant={text ? 'solid' : 'soft'}
					onPress={() => void run(send)}
				/>
			</View>
		</>
	);
}
