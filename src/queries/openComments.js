/** Resolves to the comments of a document that are not resolved, oldest first. */
export async function fetchOpenComments({cad}, documentId) {
  const {comments} = await cad.callOperation('listComments', {documentId});
  return comments.filter(comment => !comment.resolution);
}
