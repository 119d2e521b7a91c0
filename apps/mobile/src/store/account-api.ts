import { ROUTES } from '@journal/core';

import { api } from '@/store/api';
import { onlineOnly } from '@/store/endpoints';

export const {
	useRenameMutation,
	useCreateCircleMutation,
	useRegenerateCodeMutation,
	useJoinCircleMutation,
	useLeaveCircleMutation,
} = api.injectEndpoints({
	endpoints: (build) => ({
		rename: onlineOnly(build, ROUTES.updateMe, ['me']),
		createCircle: onlineOnly(build, ROUTES.createCircle, ['me']),
		regenerateCode: onlineOnly(build, ROUTES.regenerateCode, ['me']),
		joinCircle: onlineOnly(build, ROUTES.joinCircle, ['me']),
		leaveCircle: onlineOnly(build, ROUTES.leaveCircle, ['me']),
	}),
});
