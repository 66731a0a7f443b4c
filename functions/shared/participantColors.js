/**
 * One colour for each participant, so their count is the size limit of a session.
 * All are light enough to carry dark text. None is orange, violet, green or red,
 * which mean selection, comments and verdicts.
 */
export const PARTICIPANT_COLORS = [
  '#6FB1FF',
  '#F5DC51',
  '#FF8FD0',
  '#5EDCE6',
  '#D5DBE7',
  '#C4B53A',
  '#BFE0FF',
  '#FFC9EA',
  '#2FB4CC',
  '#F7F3A8',
  '#EE6BC8',
  '#9AA7B8',
];
