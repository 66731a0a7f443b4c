/** Returns the sentence that opens the request for write access for an outbox entry. */
export function getWriteAccessReason({type, isResolved, isEdited}) {
  switch (type) {
    case 'resolution':
      return `You’re ${isResolved ? 'resolving' : 'reopening'} a comment.`;
    case 'picture':
      return 'You’re attaching a picture to a comment.';
    default:
      return `You’re ${isEdited ? 'editing' : 'posting'} a comment.`;
  }
}
