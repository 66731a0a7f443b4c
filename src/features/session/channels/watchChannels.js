/**
 * Calls `onValues` with the latest value of each channel that has delivered one.
 * `watchChannel(channel, onValue)` returns its unsubscribe function, and so does this.
 */
export function watchChannels(channels, watchChannel, onValues) {
  const valuesByChannel = new Map();
  const unsubscribers = channels.map(channel =>
    watchChannel(channel, value => {
      valuesByChannel.set(channel, value);
      onValues([...valuesByChannel.values()]);
    }),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
