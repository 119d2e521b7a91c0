import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { TimePickerSheet } from '@/components/events/time-picker-sheet';
import { AppFrame } from '@/components/layout/app-frame';
import { WritingInput } from '@/components/layout/writing-input';
import { DatePickerSheet } from '@/components/ui/date-picker-sheet';
import { MoodSlider } from '@/components/ui/mood-slider';
import { TextField } from '@/components/ui/text-field';

import { press } from './screens/gestures';

const show = (element) => render(element, { wrapper: AppFrame });

test('a date decades back is a few taps away, and the future is closed', async () => {
	const onChange = jest.fn();
	show(
		<DatePickerSheet
			isOpen
			title="Day"
			value="2027-03-10"
			max="2027-03-10"
			onChange={onChange}
			onClose={() => {}}
		/>,
	);
	expect(screen.getByRole('button', { name: /11 March 2027/ })).toBeDisabled();
	expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

	await press(/choose a year/);
	await press('Previous 20 years');
	await press('2000');
	await press('February');
	await press('Tuesday, 29 February 2000');
	expect(onChange).toHaveBeenCalledWith('2000-02-29');
});

test('a screen reader can set the slider, which holds nothing until then', () => {
	const onCommit = jest.fn();
	function Mood() {
		const [value, setValue] = useState(null);
		return <MoodSlider label="Mood" value={value} onChange={setValue} onCommit={onCommit} />;
	}
	show(<Mood />);
	const slider = screen.getByRole('adjustable');
	expect(slider).toHaveAccessibilityValue({ text: 'Not set' });

	for (let swipes = 0; swipes < 7; swipes++)
		fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
	expect(onCommit.mock.calls.flat()).toEqual([5, 6, 7, 8, 9, 10, 10]);
});

test('the writing field counts code points, and keeps a text that is too long', () => {
	const field = (value) => <WritingInput label="Entry" limit={10_000} value={value} />;
	show(field('Short'));
	expect(screen.queryByText(/left/)).toBeNull();
	screen.rerender(field('😀'.repeat(9_999)));
	expect(screen.getByText('1 character left')).toBeOnTheScreen();
	screen.rerender(field('😀'.repeat(10_002)));
	expect(screen.getByRole('alert')).toHaveTextContent('2 characters too many');
	expect(screen.getByLabelText('Entry').props.maxLength).toBeUndefined();
});

// No styles are drawn here, so these read the classes that reach the native views.
test('a field keeps its border on Android, and six hours fit in a row', () => {
	show(
		<>
			<TextField label="Name" />
			<TimePickerSheet value={null} onChange={() => {}} onClose={() => {}} />
		</>,
	);
	const classes = screen.getByLabelText('Name', { includeHiddenElements: true }).props.className;
	expect(classes).toContain('android:border-border');
	expect(classes).not.toContain('android:border-transparent');
	const [, percent] = /w-\[([\d.]+)%\]/.exec(screen.getByLabelText('Hour 05').props.className);
	expect(6 * percent).toBeLessThan(99.9);
});
