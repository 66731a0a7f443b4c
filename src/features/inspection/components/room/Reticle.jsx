import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {darkColors} from '../../../../theme';
import {selectRoomDraft} from '../../inspectionSlice';

const RING_SIZE = 44;
const DOT_SIZE = 8;

/** Marks the centre of the stage while the room is measured. It fades without a surface. */
export function Reticle() {
  const status = useSelector(state => selectRoomDraft(state)?.reticleStatus);
  if (!status) {
    return null;
  }
  return (
    <View aria-hidden style={styles.stage}>
      <View style={[styles.halo, status === 'searching' && styles.faded]}>
        <View style={styles.ring}>
          <View style={styles.dot} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  halo: {
    borderWidth: 1,
    borderRadius: RING_SIZE,
    borderColor: darkColors.scrim,
  },
  faded: {opacity: 0.4},
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2,
    borderRadius: RING_SIZE / 2,
    borderColor: darkColors.thumb,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1,
    borderRadius: DOT_SIZE / 2,
    borderColor: darkColors.background,
    backgroundColor: darkColors.thumb,
  },
});
