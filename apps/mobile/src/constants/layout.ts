/** The widest that the app grows in a browser window. */
export const COLUMN_WIDTH = 480;

/** Margins for a list that fills a page. Its last row scrolls clear of the round "+". */
export const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 104 } as const;

export const SPRING = { damping: 22, stiffness: 260, mass: 0.8 } as const;

export const FADE = { duration: 220 } as const;

/** For `maintainVisibleContentPosition`: the list does not scroll to follow a row that has moved. */
export const FOLLOW_NO_ROW = { disabled: true } as const;
