export {useOnshapeOpener, useUrlOpener} from './hooks/onshapeNavigation';
export {useCadLink} from './hooks/useCadLink';
export {
  useWriteAccessRedirect,
  useWriteAccessRequest,
} from './hooks/writeAccess';
export {LinkCadScreen} from './screens/LinkCadScreen';
