import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../../components';
import {requestRemainingDecals, selectIsDecalCheckPending} from '../../models';
import {formatCount} from '../../preferences';

/** Offers the decal check that a large model's Part Studios do not get by default. */
export function DecalCheckRow({modelId, assets, style}) {
  const dispatch = useDispatch();
  const [isRequested, setIsRequested] = useState(false);
  const isPending = useSelector(state =>
    selectIsDecalCheckPending(state, modelId, assets),
  );
  const studioCount = assets.uncheckedStudioIndices.length;

  function requestCheck() {
    setIsRequested(true);
    dispatch(requestRemainingDecals(modelId));
  }

  if (studioCount === 0) {
    return (
      isRequested && (
        <Banner
          tone="positive"
          message="Every Part Studio is checked for decals."
          isAnnounced
          style={style}
        />
      )
    );
  }
  const studiosText = formatCount(studioCount, 'Part Studio');
  return (
    <Banner
      icon="sticker-outline"
      message={
        isPending
          ? `Looking for decals in ${studiosText}…`
          : `${studiosText} not checked for decals.`
      }
      action={{
        title: 'Check',
        'aria-label': 'Check for decals',
        isLoading: isPending,
        onPress: requestCheck,
      }}
      style={style}
    />
  );
}
