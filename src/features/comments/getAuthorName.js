/** Onshape can omit the author of a comment. */
export function getAuthorName({authorName}) {
  return authorName ?? 'Onshape user';
}
