import * as Linking from 'expo-linking';

import {appState} from './appState';

// Android restores an ended app with its original intent, which `getInitialURL`
// returns, and React Native drops the new one. Expo records the latest.
function takeLaunchUrl() {
  const url = Linking.getLinkingURL();
  Linking.clearInitialURL();
  return url;
}

function subscribeToLinks(listener) {
  const urlSubscription = Linking.addEventListener('url', ({url}) => {
    Linking.clearInitialURL();
    listener(url);
  });
  // A link that creates an activity in a running Android process has no 'url' event.
  const unsubscribeFromActive = appState.subscribeToActive(isActive => {
    const url = isActive && takeLaunchUrl();
    if (url) {
      listener(url);
    }
  });
  return () => {
    urlSubscription.remove();
    unsubscribeFromActive();
  };
}

export const links = {
  openUrl: url => Linking.openURL(url),
  subscribe: subscribeToLinks,
  takeLaunchUrl,
};
