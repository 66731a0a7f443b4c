export {filterByName} from './filterByName';
export {
  foldText,
  matchesTerms,
  parseSearchTerms,
  splitByMatches,
} from './textMatching';
