import type { ColumnDefinitionBuilder, Kysely, RawBuilder } from 'kysely';

export interface ColumnTypes {
	/** Text that compares byte by byte on both databases: ids, dates and instants. */
	readonly key: RawBuilder<unknown>;
}

export type Step = (db: Kysely<unknown>, types: ColumnTypes) => Promise<void>;

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: Column = (column) => column.notNull();
export const primary: Column = (column) => column.primaryKey().notNull();

/** The row is deleted with the row that it belongs to. */
export function ownedBy(target: string): Column {
	return (column) => column.notNull().references(target).onDelete('cascade');
}
