export {
  foldText,
  matchesTerms,
  parseSearchTerms,
  splitByMatches,
} from './textMatching';
