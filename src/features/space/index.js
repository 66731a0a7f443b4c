export {SpaceScreen} from './screens/SpaceScreen';
