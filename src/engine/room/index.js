export {createMarkedBox} from './markedBox';
