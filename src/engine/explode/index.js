export {planAssemblyExplode} from './planAssemblyExplode';
