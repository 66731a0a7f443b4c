export {createSimulatedRoom} from './createSimulatedRoom';
