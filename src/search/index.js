export {filterByName} from './filterByName';
export {foldText} from './foldText';
export {MAX_SEARCH_LENGTH, parseSearchTerms} from './parseSearchTerms';
export {createMatcher, splitByMatches} from './textMatching';
