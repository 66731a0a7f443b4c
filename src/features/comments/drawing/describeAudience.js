function formatList(names) {
  return [names.slice(0, -1).join(', '), names.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** Returns the notice of who receives a CommentSnapshot, and what else it can reveal. */
export function describeAudience({
  showsRoom,
  otherModelNames,
  omittedModelNames,
}) {
  const subjects = [...(showsRoom ? ['your room'] : []), ...otherModelNames];
  const detail =
    subjects.length > 0
      ? `, with what it shows of ${formatList(subjects)}`
      : '';
  const audience = `Everyone who can read the comment sees this picture${detail}.`;
  return omittedModelNames.length > 0
    ? `${audience} It leaves out ${formatList(['measurements', ...omittedModelNames])}, because someone in the session may lack access.`
    : audience;
}
