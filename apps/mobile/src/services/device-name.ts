import { modelName } from 'expo-device';

/** The model, such as "iPhone 15". The name that its owner gave it stays on the phone. */
export const deviceName = async (): Promise<string> => modelName ?? '';
