/** A browser gives each paragraph its own direction, by a rule in global.css. */
export { Text as DirectedText } from 'react-native';
