import {
	useImperativeHandle,
	useMemo,
	useRef,
	type ComponentProps,
	type ReactNode,
	type Ref,
} from 'react';
import type { ScrollView } from 'react-native';

import { InnerPage } from '@/components/layout/inner-page';
import { ReplyComposer } from '@/components/replies/reply-composer';
import { ReplyList } from '@/components/replies/reply-list';
import { StrayReplyCards } from '@/components/replies/stray-replies';
import { useAppSelector } from '@/hooks/use-runtime';
import { coupleOf } from '@/store/circles/couple';
import type { Thread } from '@/store/replies/reply-selectors';

export interface PageHandle {
	scrollToTop(): void;
}

type PageProps = Pick<
	ComponentProps<typeof InnerPage>,
	'title' | 'subtitle' | 'actions' | 'children'
>;

interface Props extends PageProps, Omit<Thread, 'circleId'> {
	/** Null for a private entry, which takes no replies. */
	readonly circleId: string | null;
	readonly ref?: Ref<PageHandle>;
}

/** The page of an entry or a reveal, with its replies beneath and the field for one above the keyboard. */
export function PageWithReplies({
	to,
	subject,
	circleId,
	ref,
	children,
	...page
}: Props): ReactNode {
	const me = useAppSelector(({ session }) => session.me);
	const couple = useMemo(() => coupleOf(me, circleId), [me, circleId]);
	const scroll = useRef<ScrollView>(null);
	const isWriting = useRef(false);
	useImperativeHandle(ref, () => ({
		scrollToTop: () => scroll.current?.scrollTo({ y: 0, animated: false }),
	}));

	// While I write, the latest reply stays in sight as the keyboard and the page change size.
	function follow(): void {
		if (isWriting.current) scroll.current?.scrollToEnd();
	}

	const composer = circleId !== null && circleId === couple.openCircleId && (
		<ReplyComposer
			key={to}
			thread={{ to, subject, circleId }}
			onWriting={(is) => (isWriting.current = is)}
		/>
	);
	return (
		<InnerPage
			{...page}
			footer={composer}
			scroll={{
				ref: scroll,
				onLayout: follow,
				onContentSizeChange: follow,
				onScrollBeginDrag: () => (isWriting.current = false),
			}}
		>
			{children}
			{circleId !== null && <ReplyList to={to} couple={couple} />}
			<StrayReplyCards to={to} />
		</InnerPage>
	);
}
