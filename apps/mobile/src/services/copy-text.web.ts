/**
 * A page on plain HTTP has no `navigator.clipboard`. There expo-clipboard selects a hidden field,
 * from which an open sheet takes the focus back, and still reports success.
 */
export async function copyText(text: string): Promise<boolean> {
	if (isSecureContext)
		return navigator.clipboard.writeText(text).then(
			() => true,
			() => false,
		);
	let isCopied = false;
	function fill(event: ClipboardEvent): void {
		event.clipboardData?.setData('text/plain', text);
		event.preventDefault();
		isCopied = event.clipboardData !== null;
	}
	document.addEventListener('copy', fill);
	document.execCommand('copy');
	document.removeEventListener('copy', fill);
	return isCopied;
}
