import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last button of that name, since a sheet or a dialog comes after what it covers. */
export async function press(name: string | RegExp) {
	fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function type(label: string | RegExp, text: string) {
	fireEvent.changeText(await screen.findByLabelText(label), text);
}
