import type { AnyWriteKind } from '@/store/outbox/write-kind';

export const eventWrites: readonly AnyWriteKind[] = [];
