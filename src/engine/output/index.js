export {FrameRenderer} from './FrameRenderer';
export {FrameScheduler} from './FrameScheduler';
