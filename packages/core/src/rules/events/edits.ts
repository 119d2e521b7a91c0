import { eventFieldsSchema, type EventFields } from '../../contract/events';

/** What the form edits, out of an event or an occurrence. */
export function fieldsOf(event: EventFields): EventFields {
	return eventFieldsSchema.parse(event);
}
