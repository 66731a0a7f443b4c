/** Returns the notice of who receives a CommentSnapshot, and what else it can reveal. */
export function describeAudience({showsRoom, otherModelNames}) {
  const subjects = [...(showsRoom ? ['your room'] : []), ...otherModelNames];
  const subjectList = [subjects.slice(0, -1).join(', '), subjects.at(-1)]
    .filter(Boolean)
    .join(' and ');
  const detail = subjectList && `, with what it shows of ${subjectList}`;
  return `Everyone who can read the comment sees this picture${detail}.`;
}
