// A browser makes room for its keyboard by itself.
export { Fragment as KeyboardHost } from 'react';
export { KeyboardAvoidingView } from 'react-native';
