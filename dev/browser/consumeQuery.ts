/**
 * Returns the page's query, and removes all but `frame` from the address.
 * The other parameters therefore apply once, and a reload is a relaunch.
 */
export function consumeQuery(): URLSearchParams {
  const { pathname, search } = window.location;
  const query = new URLSearchParams(search);
  const retainedSearch = query.get('frame') === 'off' ? '?frame=off' : '';
  window.history.replaceState(null, '', pathname + retainedSearch);
  return query;
}
