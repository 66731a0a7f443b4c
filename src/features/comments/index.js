export {commentsReducer, selectUnsentCommentCount} from './commentsSlice';
export {CommentsSheet} from './components/CommentsSheet';
export {UnsentCommentList} from './components/UnsentCommentList';
export {fetchThreads} from './fetchThreads';
export {useCommentOutbox} from './hooks/useCommentOutbox';
export {CommentMarkers} from './scene/CommentMarkers';
export {commentsCollections} from './storedRecords';
