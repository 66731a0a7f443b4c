export {filterByName} from './filterByName';
export {foldText} from './foldText';
export {parseSearchTerms} from './parseSearchTerms';
export {createMatcher, splitByMatches} from './textMatching';
