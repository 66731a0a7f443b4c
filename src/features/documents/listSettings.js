export const MAX_SEARCH_LENGTH = 200;

// A row that an edit or a search moves to the top must appear there, not above it.
export const SCROLL_ANCHORING = {disabled: true};
