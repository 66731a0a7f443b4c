export {
  commentsReducer,
  selectOutbox,
  selectUnsentCommentCount,
} from './commentsSlice';
export {
  COMMENTS_HEIGHT_FRACTION,
  CommentsSheet,
} from './components/CommentsSheet';
export {UnsentCommentList} from './components/UnsentCommentList';
export {DrawingLayer} from './drawing/DrawingLayer';
export {fetchOpenThreads, fetchThreadReplies} from './fetchOpenThreads';
export {getAuthorName} from './getAuthorName';
export {useCommentOutbox} from './hooks/useCommentOutbox';
export {useThreadListings} from './hooks/useThreads';
export {CommentMarkers} from './scene/CommentMarkers';
export {commentsCollections} from './storedRecords';
