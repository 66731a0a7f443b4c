import {uniqBy} from 'es-toolkit';
import {useCallback, useMemo} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Icon, SceneMarker, Touchable} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {useModelAssets} from '../hooks/useModelAssets';
import {selectionChanged} from '../state/selectionSlice';
import {selectActiveModel} from '../state/selectors';

// More would cover the model and take its touches. Structure lists every part.
const MAX_MARKER_COUNT = 8;
// Bounds the search for distinct origins, which runs during a render.
const MAX_CANDIDATE_COUNT = 64;
// Without geometry, only the origin of a part is known.
const PART_ORIGIN = [0, 0, 0];
// A manifest's matrices have 3 rows of 4 values.
const MATRIX_STRIDE = 12;
const TRANSLATION_OFFSETS = [3, 7, 11];

/** Parts that were modelled in place share an origin, and so share a marker. */
function listMarkedParts({manifest, partTree, failedPartIndices}) {
  const getOriginKey = partIndex =>
    TRANSLATION_OFFSETS.map(
      offset =>
        manifest.partToModelMatrices[partIndex * MATRIX_STRIDE + offset],
    ).join();
  return uniqBy(failedPartIndices.slice(0, MAX_CANDIDATE_COUNT), getOriginKey)
    .slice(0, MAX_MARKER_COUNT)
    .map(partIndex => partTree.getNode(partTree.getPartId(partIndex)));
}

/** Marks where the active model's parts belong that have failed to download. */
export function FailedPartMarkers({scene}) {
  const modelId = useSelector(state => selectActiveModel(state)?.id);
  const assets = useModelAssets(modelId);
  const nodes = useMemo(
    () => (assets ? listMarkedParts(assets) : []),
    [assets],
  );
  return nodes.map(node => (
    <FailedPartMarker
      key={node.id}
      scene={scene}
      modelId={modelId}
      node={node}
    />
  ));
}

function FailedPartMarker({scene, modelId, node: {id: partId, name}}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const getWorldPoint = useCallback(
    () => scene.getPartWorldPoint({modelId, partId, partPoint: PART_ORIGIN}),
    [scene, modelId, partId],
  );
  return (
    <SceneMarker scene={scene} getWorldPoint={getWorldPoint}>
      <Touchable
        aria-label={`Missing part: ${name}`}
        onPress={() => dispatch(selectionChanged({modelId, partId}))}
        style={styles.target}>
        <View style={styles.disc}>
          <Icon name="cube-off-outline" size={16} color="warning" />
        </View>
      </Touchable>
    </SceneMarker>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {padding: spacing.sm},
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 1.5,
    borderRadius: radii.pill,
    borderColor: colors.warning,
    backgroundColor: colors.floatingPanel,
  },
}));
