import ArrowDown from 'lucide-react-native/icons/arrow-down';
import {
	useEffect,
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
import { Button } from '@/components/ui/button';
import { usePageEnd } from '@/hooks/replies/use-page-end';
import { useAppSelector } from '@/hooks/use-runtime';
import { coupleOf } from '@/store/circles/couple';
import { selectUnseenReplies, type Thread } from '@/store/replies/reply-selectors';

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
	const isReplyArriving = useRef(false);
	useImperativeHandle(ref, () => ({
		scrollToTop() {
			isWriting.current = isReplyArriving.current = false;
			scroll.current?.scrollTo({ y: 0, animated: false });
		},
	}));

	// The latest reply stays in sight as it arrives, and as the keyboard takes its room.
	const end = usePageEnd(() => {
		if (isWriting.current || isReplyArriving.current) scroll.current?.scrollToEnd();
		isReplyArriving.current = false;
	});
	const hasUnseen = useAppSelector((state) => selectUnseenReplies(state).has(to));
	useEffect(() => {
		if (hasUnseen && end.isInSight) isReplyArriving.current = true;
	}, [hasUnseen, end.isInSight]);

	const composer = circleId !== null && circleId === couple.openCircleId && (
		<>
			{hasUnseen && !end.isInSight && (
				<Button
					size="sm"
					variant="secondary"
					icon={ArrowDown}
					label="New reply"
					className="self-center"
					onPress={() => scroll.current?.scrollToEnd()}
				/>
			)}
			<ReplyComposer
				key={to}
				thread={{ to, subject, circleId }}
				onWriting={(is) => (isWriting.current = is)}
				onSend={() => (isReplyArriving.current = true)}
			/>
		</>
	);
	return (
		<InnerPage
			{...page}
			footer={composer}
			scroll={{
				ref: scroll,
				...end.watch,
				onScrollBeginDrag: () => (isWriting.current = false),
			}}
		>
			{children}
			{circleId !== null && <ReplyList to={to} couple={couple} isInSight={end.isInSight} />}
			<StrayReplyCards to={to} />
		</InnerPage>
	);
}
