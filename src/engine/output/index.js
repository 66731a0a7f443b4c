export {FrameRenderer} from './FrameRenderer';
export {FrameScheduler} from './FrameScheduler';
export {RecordingRenderer} from './RecordingRenderer';
export {ShaderPrecompiler} from './ShaderPrecompiler';
