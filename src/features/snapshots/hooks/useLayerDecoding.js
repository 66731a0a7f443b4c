import {useEffect, useState} from 'react';

// On Android, react-native-svg sends no load event for an image that is already
// in its memory cache, as in a second snapshot of an unchanged view.
const DECODE_TIMEOUT_MS = 3000;

/** Tracks the asynchronous decoding of a snapshot's `layerCount` images. */
export function useLayerDecoding(layerCount) {
  const [decodedIndices, setDecodedIndices] = useState(() => new Set());
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), DECODE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return {
    isDecoding: decodedIndices.size < layerCount && !hasTimedOut,
    markLayerDecoded: index =>
      setDecodedIndices(indices =>
        indices.has(index) ? indices : new Set(indices).add(index),
      ),
  };
}
