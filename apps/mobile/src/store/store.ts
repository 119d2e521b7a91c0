import {
	combineReducers,
	configureStore,
	createNextState,
	type Store,
	type ThunkDispatch,
	type UnknownAction,
} from '@reduxjs/toolkit';

import { api, readRefused, readRestored, type ApiGateway } from './api';
import { viewedPageSlice } from './cache/far-pages';
import { outboxSlice } from './engine/outbox/outbox-slice';
import { sessionSlice } from './engine/session/session-slice';

const apiReducer: typeof api.reducer = (state, action) =>
	createNextState(api.reducer(state, action), ({ queries }) => {
		if (!readRestored.match(action) && !readRefused.match(action)) return;
		const query = queries[action.payload.queryCacheKey];
		if (!query) return;
		query.data = readRestored.match(action) ? (query.data ?? action.payload.data) : undefined;
	});

const reducer = combineReducers({
	api: apiReducer,
	session: sessionSlice.reducer,
	outbox: outboxSlice.reducer,
	viewedPage: viewedPageSlice.reducer,
});

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
	readonly dispatch: AppDispatch & Store['dispatch'];
};

export function createStore(gateway: ApiGateway): AppStore {
	return configureStore({
		reducer,
		// The state is the journal: no browser extension gets a copy.
		devTools: false,
		middleware: (defaults) =>
			defaults({
				thunk: { extraArgument: gateway },
				immutableCheck: false,
				serializableCheck: false,
			}).concat(api.middleware),
		enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
	});
}
