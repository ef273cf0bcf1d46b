export const POSTER_SCREENS = {};
export const POSTER_TAB_SCREENS = {};
