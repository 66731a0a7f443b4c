export {SelectionActions} from './components/SelectionActions';
export {AddPartsButton, VisibilityButtons} from './components/SelectionButtons';
export {StructureSheet} from './components/StructureSheet';
