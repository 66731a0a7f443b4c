export {createViroTracking} from './createViroTracking';
