export {ExplodeStyle, getExplodedViewId, getViewStyle} from './explodeStyles';
export {planAssemblyExplode} from './planAssemblyExplode';
export {planExplodedView} from './planExplodedView';
