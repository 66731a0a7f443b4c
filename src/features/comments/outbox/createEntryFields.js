/** Returns the fields that every new outbox entry in the document of `elementRef` has. */
export function createEntryFields(services, {documentId, documentName}) {
  const {auth, cad, createUuid, user} = services;
  return {
    id: createUuid(),
    documentId,
    documentName,
    authorId: user.id,
    authorName: cad.getLink()?.accountName ?? auth.getState().user.displayName,
    createdAt: Date.now(),
  };
}
