import {
	FlashList as RecyclingList,
	type FlashListProps,
	type FlashListRef,
} from '@shopify/flash-list';
import { type ReactNode, type Ref, type RefObject, useLayoutEffect } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/** Rows are put in order once none has been reused for this long, so never during a scroll. */
const REST_MS = 200;

const indexes = new WeakMap<Element, number>();
const unsorted = new Set<Element>();
let timer: ReturnType<typeof setTimeout> | undefined;

/** A row that is moved loses the focus, so the others move around the one that has it. */
function sortRows(list: Element): void {
	const rows = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
	const focused = rows.findIndex((row) => row.contains(document.activeElement));
	const fixed = focused < 0 ? Math.floor(rows.length / 2) : focused;
	const isBefore = (one: Element, other: Element): boolean =>
		Boolean(one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING);
	for (let at = fixed + 1; at < rows.length; at++) {
		const [previous, row] = [rows[at - 1], rows[at]];
		if (previous && row && isBefore(row, previous)) previous.after(row);
	}
	for (let at = fixed - 1; at >= 0; at--) {
		const [row, next] = [rows[at], rows[at + 1]];
		if (row && next && isBefore(next, row)) next.before(row);
	}
}

function sortLists(): void {
	document.removeEventListener('keydown', sortForTab, true);
	const lists = [...unsorted];
	unsorted.clear();
	for (const list of lists) {
		// A row that is moved while it is pressed loses its click.
		if (list.matches(':active')) sortSoon(list);
		else sortRows(list);
	}
}

/** Tab scrolls the list, and may be pressed again before that has come to rest. */
function sortForTab({ key }: KeyboardEvent): void {
	if (key === 'Tab') sortLists();
}

function sortSoon(list: Element): void {
	unsorted.add(list);
	clearTimeout(timer);
	timer = setTimeout(sortLists, REST_MS);
	document.addEventListener('keydown', sortForTab, true);
}

interface RowProps extends ViewProps {
	readonly ref: RefObject<View | null>;
	readonly index: number;
}

function Row({ ref, index, onLayout, ...rest }: RowProps): ReactNode {
	useLayoutEffect(() => {
		const row = ref.current;
		if (!(row instanceof Element) || !row.parentElement) return;
		indexes.set(row, index);
		sortSoon(row.parentElement);
	}, [ref, index]);

	// A browser reports a size late. FlashList throws if the list no longer has that index by then.
	function reportSize(event: LayoutChangeEvent): void {
		const row = ref.current;
		if (row instanceof Element && indexes.get(row) === index) onLayout?.(event);
	}

	return <View ref={ref} onLayout={reportSize} {...rest} />;
}

/**
 * FlashList draws a reused row in its new place, but leaves it where it was in the document. Tab
 * and a screen reader follow the document, so this list puts that in order too.
 */
export function FlashList<Item>(
	props: FlashListProps<Item> & { readonly ref?: Ref<FlashListRef<Item>> },
): ReactNode {
	return <RecyclingList {...props} CellRendererComponent={Row} />;
}
