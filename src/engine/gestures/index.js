export {GestureController} from './GestureController';
