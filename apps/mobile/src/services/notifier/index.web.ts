import type { Notifier } from '@/services/notifier/notifier';
import { createRecordingNotifier } from '@/services/notifier/recording-notifier';

export const notifier: Notifier = createRecordingNotifier();
