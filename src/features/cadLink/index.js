export {useCadLink} from './hooks/useCadLink';
export {LinkCadScreen} from './screens/LinkCadScreen';
