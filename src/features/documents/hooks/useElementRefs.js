import {sortElementRefs} from '../listItems';
import {useElements} from '../queries/elementQueries';
import {createElementRef} from '../revisions';

/** `elementRefs` is in display order, and undefined until the listing is known. */
export function useElementRefs(document, revision) {
  const {data, error, refetch} = useElements({...document, ...revision});
  const elementRefs = data?.elements.map(element =>
    createElementRef(document, revision, element),
  );
  return {
    elementRefs: elementRefs && sortElementRefs(elementRefs),
    error,
    refetch,
  };
}
