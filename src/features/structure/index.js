export {StructureSheet} from './components/StructureSheet';
