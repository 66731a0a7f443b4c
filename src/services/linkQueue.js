/**
 * Holds the latest incoming link of each path until it has a listener, so a
 * link that opens the app survives sign-in and linking.
 */
export function createLinkQueue(links) {
  const pendingParamsByPath = new Map();
  let subscriptions = [];

  function deliverLink(path) {
    const subscription = subscriptions.findLast(entry => entry.path === path);
    const queryParams = pendingParamsByPath.get(path);
    if (subscription && queryParams) {
      pendingParamsByPath.delete(path);
      subscription.listener(queryParams);
    }
  }

  function enqueueUrl(url) {
    if (!url || !URL.canParse(url)) {
      return;
    }
    // In dryfit://join?code=… the first segment is the URL's host.
    const {host: path, searchParams} = new URL(url);
    pendingParamsByPath.set(path, Object.fromEntries(searchParams));
    deliverLink(path);
  }

  links.getInitialUrl().then(enqueueUrl);
  links.subscribe(enqueueUrl);

  return {
    subscribe(path, listener) {
      const subscription = {path, listener};
      subscriptions.push(subscription);
      deliverLink(path);
      return () => {
        subscriptions = subscriptions.filter(entry => entry !== subscription);
      };
    },
  };
}
