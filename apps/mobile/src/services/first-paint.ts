/** A list lays its rows out over a few frames after its page has mounted. */
const LAYOUT_MS = 100;

let onPainted: () => void;

/** Resolves once the first screen is up. Work that it does not need waits for this. */
export const firstPaint = new Promise<void>((resolve) => (onPainted = resolve));

export function notePageMounted(): void {
	setTimeout(onPainted, LAYOUT_MS);
}
