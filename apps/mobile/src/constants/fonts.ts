import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';

/** Imported one by one: a package's index would ship every weight. global.css names them. */
export const FONTS = {
	DMSerifDisplay_400Regular,
	GoogleSansFlex_400Regular,
	GoogleSansFlex_500Medium,
	LibreBaskerville_400Regular,
};
