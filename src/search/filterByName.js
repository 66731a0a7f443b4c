import {foldText, matchesTerms, parseSearchTerms} from './textMatching';

/** Returns the `items` whose `name` matches `searchText`. */
export function filterByName(items, searchText) {
  const terms = parseSearchTerms(searchText);
  return terms.length > 0
    ? items.filter(({name}) => matchesTerms(foldText(name), terms))
    : items;
}
