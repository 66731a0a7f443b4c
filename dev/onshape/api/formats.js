import {z} from 'zod';

export function formatTimestamp(epochMs) {
  return new Date(epochMs).toISOString().replace('Z', '+00:00');
}

export function formatUser({id, name}) {
  return {jsonType: 'user-summary', id, name, image: null, state: 1};
}

export function createPagingFields({defaultLimit, minLimit = 1, maxLimit}) {
  const integer = z.coerce.number().int();
  return {
    offset: integer.min(0).default(0),
    limit: integer.min(minLimit).max(maxLimit).default(defaultLimit),
  };
}

/** Returns one page of `items`, with the URLs of its neighbours. */
export function formatPage({items, formatItem, url, query, offset, limit}) {
  function getPageUrl(pageOffset) {
    return `${url}?${new URLSearchParams({...query, offset: pageOffset, limit})}`;
  }
  return {
    items: items.slice(offset, offset + limit).map(formatItem),
    href: getPageUrl(offset),
    next: offset + limit < items.length ? getPageUrl(offset + limit) : null,
    previous: offset > 0 ? getPageUrl(Math.max(0, offset - limit)) : null,
  };
}
