import {useEffect, useRef} from 'react';
import {StyleSheet, Text, View} from 'react-native';

const HINT = [
  'Simulated room',
  'W A S D Q E move · arrows turn',
  'Right-drag walks around',
  '1 desk · 2 floor · 3 wall · 4 ceiling',
].join('\n');

/** `startSession(container)` draws into the DOM element and returns its cleanup. */
export function RoomView({startSession}) {
  const containerRef = useRef(null);
  useEffect(() => startSession(containerRef.current), [startSession]);
  const hasMouse = window.matchMedia('(pointer: fine)').matches;

  return (
    <View style={styles.root}>
      <View ref={containerRef} style={StyleSheet.absoluteFill} />
      {hasMouse && <Text style={styles.hint}>{HINT}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: 116,
    left: 12,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    backgroundColor: 'rgba(10,12,18,0.6)',
    color: '#F5F7FA',
    fontSize: 11,
    lineHeight: 16,
  },
});
