export {createDragPlane} from './createDragPlane';
export {GestureController} from './GestureController';
export {PartPicker} from './PartPicker';
