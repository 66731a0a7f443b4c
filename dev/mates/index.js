export {checkDefinition} from './checkDefinition.js';
export {replayMove} from './replayMove.js';
