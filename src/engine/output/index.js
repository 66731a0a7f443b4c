export {FrameRenderer} from './FrameRenderer';
export {FrameScheduler} from './FrameScheduler';
export {ShaderPrecompiler} from './ShaderPrecompiler';
