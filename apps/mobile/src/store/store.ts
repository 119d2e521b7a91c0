import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';

import { copyReducer } from './engine/copy/copy-slice';
import { outboxReducer } from './engine/outbox/outbox-slice';
import { sessionSlice } from './engine/session/session-slice';
import { importSlice } from './import/import-slice';

const reducer = combineReducers({
	session: sessionSlice.reducer,
	copy: copyReducer,
	outbox: outboxReducer,
	importing: importSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
	return configureStore({
		reducer,
		// The state is the journal: no browser extension gets a copy.
		devTools: false,
		middleware: (defaults) =>
			defaults({ thunk: false, immutableCheck: false, serializableCheck: false }),
	});
}
