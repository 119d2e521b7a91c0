import { Socket } from 'node:net';

/**
 * pg corks its socket while it writes one statement. This one stays corked until the turn ends, so
 * statements that were started together cost one system call and wake PostgreSQL once.
 */
export class GatheringSocket extends Socket {
	override cork(): void {
		if (this.writableCorked === 0) {
			super.cork();
			process.nextTick(() => this.uncork());
		}
		super.cork();
	}
}
