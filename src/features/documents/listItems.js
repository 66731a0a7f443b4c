import {filterByName} from '../../search';

/** A section label and its rows, as items of a virtualised list. */
export function createSectionItems(title, values, getKey) {
  if (values.length === 0) {
    return [];
  }
  return [
    {type: 'label', key: title, title},
    ...createRowItems(values, getKey),
  ];
}

function createRowItems(values, getKey) {
  return values.map((value, index) => ({
    type: 'row',
    key: getKey(value),
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
  }));
}

/** Assemblies first, led by the one that is named after its document. */
export function sortElementRefs(elementRefs) {
  const getRank = ({kind, name, documentName}) =>
    (kind === 'assembly' ? 0 : 2) + (name === documentName ? 0 : 1);
  return [...elementRefs].sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

const SECTION_TITLES_BY_KIND = {
  assembly: 'Assemblies',
  partStudio: 'Part Studios',
};

/** Lists the sorted `elementRefs` that match `searchText`. Without one, the first is featured if `canFeature`. */
export function createElementItems(elementRefs, searchText, {canFeature}) {
  const featuredRef = canFeature && !searchText ? elementRefs[0] : null;
  const otherRefs = filterByName(elementRefs, searchText).filter(
    elementRef => elementRef !== featuredRef,
  );
  const getKey = elementRef => elementRef.elementId;

  return Object.entries(SECTION_TITLES_BY_KIND).flatMap(([kind, title]) => {
    const rowRefs = otherRefs.filter(elementRef => elementRef.kind === kind);
    if (kind !== featuredRef?.kind) {
      return createSectionItems(title, rowRefs, getKey);
    }
    return [
      {type: 'label', key: title, title},
      {
        type: 'featured',
        key: getKey(featuredRef),
        value: featuredRef,
        isLast: rowRefs.length === 0,
      },
      ...createRowItems(rowRefs, getKey),
    ];
  });
}
