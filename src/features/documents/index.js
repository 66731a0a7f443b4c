export {ModelPickerSheet} from './components/ModelPickerSheet';
export {SectionedList} from './components/SectionedList';
export {useSpaceActions} from './hooks/useSpaceActions';
export {createSectionItems} from './listItems';
export {DocumentsScreen} from './screens/DocumentsScreen';
export {ElementsScreen} from './screens/ElementsScreen';
export {ModelThumbnail} from './thumbnails/Thumbnail';
