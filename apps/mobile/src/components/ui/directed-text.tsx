import { passagesOf, type Passage } from '@journal/core';
import { cloneElement, isValidElement, type ReactNode } from 'react';
import { Text, type TextProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

/**
 * Writing in which each paragraph starts on its own script's side. A phone aligns a whole `Text`
 * one way, so each direction gets its own. The child is a string, or an element with a `text`.
 */
export function DirectedText({ children, ...props }: Readonly<TextProps>): ReactNode {
	const element = isValidElement<{ text?: string }>(children) ? children : undefined;
	const whole = typeof children === 'string' ? children : element?.props.text;
	const [first, ...rest] = passagesOf(whole ?? '');

	const show = (content: ReactNode, passage?: Passage, key?: number): ReactNode => (
		<Text
			key={key}
			{...props}
			className={twMerge(passage?.isRightToLeft && 'text-right', props.className)}
			style={
				passage?.isRightToLeft ? [props.style, { writingDirection: 'rtl' }] : props.style
			}
		>
			{content}
		</Text>
	);
	// A text that is cut to a few lines has to stay in one piece.
	if (!first || rest.length === 0 || props.numberOfLines) return show(children, first);
	return (
		<View>
			{[first, ...rest].map((passage, index) =>
				show(
					element ? cloneElement(element, { text: passage.text }) : passage.text,
					passage,
					index,
				),
			)}
		</View>
	);
}
