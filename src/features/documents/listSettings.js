// A row that an edit or a search moves to the top must appear there, not above it.
export const SCROLL_ANCHORING = {disabled: true};
