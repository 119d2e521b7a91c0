import { Directory, Paths } from 'expo-file-system';

/** Where expo-document-picker puts its copy of a chosen file, on both kinds of phone. */
export function pickedFolder(): Directory {
	return new Directory(Paths.cache, 'DocumentPicker');
}
