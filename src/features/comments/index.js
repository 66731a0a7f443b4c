export {
  commentsCollections,
  commentsReducer,
  selectUnsentCommentCount,
} from './commentsSlice';
export {CommentsSheet} from './components/CommentsSheet';
export {UnsentCommentList} from './components/UnsentCommentList';
export {useCommentOutbox} from './hooks/useCommentOutbox';
export {CommentMarkers} from './scene/CommentMarkers';
