import {foldText} from './foldText';
import {parseSearchTerms} from './parseSearchTerms';
import {createMatcher} from './textMatching';

/** Returns the `items` whose `name` matches `searchText`. */
export function filterByName(items, searchText) {
  const terms = parseSearchTerms(searchText);
  const isMatch = createMatcher(terms);
  return terms.length > 0
    ? items.filter(({name}) => isMatch(foldText(name)))
    : items;
}
