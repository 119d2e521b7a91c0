import type { AnyWriteKind } from '@/store/outbox/write-kind';

export const revealWrites: readonly AnyWriteKind[] = [];
