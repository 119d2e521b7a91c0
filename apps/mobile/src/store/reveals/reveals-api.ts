import { ROUTES } from '@journal/core';

import { api } from '@/store/api';
import { onlineOnly, read, readPages } from '@/store/endpoints';

const MEMORIES = ['memories'] as const;
const QUESTIONS = ['questions'] as const;

export const revealsApi = api.injectEndpoints({
	endpoints: (build) => ({
		memoryPages: readPages(build, ROUTES.listMemories, MEMORIES),
		memory: read(build, ROUTES.getMemory, MEMORIES),
		putMemory: onlineOnly(build, ROUTES.putMemory, MEMORIES),
		finishMemory: onlineOnly(build, ROUTES.finishMemory, MEMORIES),
		nudgeMemory: onlineOnly(build, ROUTES.nudgeMemory, MEMORIES),
		removeMemory: onlineOnly(build, ROUTES.removeMemory, MEMORIES),

		questionPages: readPages(build, ROUTES.listQuestions, QUESTIONS),
		question: read(build, ROUTES.getQuestion, QUESTIONS),
		putQuestion: onlineOnly(build, ROUTES.putQuestion, QUESTIONS),
		answerNow: onlineOnly(build, ROUTES.putAnswer, QUESTIONS),
		withdrawAnswer: onlineOnly(build, ROUTES.withdrawAnswer, QUESTIONS),
		passQuestion: onlineOnly(build, ROUTES.passQuestion, QUESTIONS),
		nudgeQuestion: onlineOnly(build, ROUTES.nudgeQuestion, QUESTIONS),
		removeQuestion: onlineOnly(build, ROUTES.removeQuestion, QUESTIONS),

		waitingCounts: read(build, ROUTES.getWaitingCounts, ['me', ...MEMORIES, ...QUESTIONS]),
		todaysQuestion: read(build, ROUTES.getTodaysQuestion, ['me', ...QUESTIONS]),
		promptPages: readPages(build, ROUTES.listPrompts, QUESTIONS, { slot: () => null }),
	}),
});
