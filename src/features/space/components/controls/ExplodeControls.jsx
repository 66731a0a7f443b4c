import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText, Slider} from '../../../../components';
import {spacing} from '../../../../theme';
import {modelChanged} from '../../../models';
import {useSliderDraft} from '../../hooks/useSliderDraft';

const getPercent = fraction => Math.round(fraction * 100);

const formatPercent = fraction => `${getPercent(fraction)}%`;

export function ExplodeControls({scene, model}) {
  const dispatch = useDispatch();
  const setSliderDraft = useSliderDraft(scene, model.id);
  const isSinglePart = model.partCount < 2;

  function commitFraction(fraction) {
    const changes = {explode: getPercent(fraction) / 100};
    dispatch(modelChanged({modelId: model.id, changes}));
    setSliderDraft(null);
  }

  return (
    <>
      <Slider
        label="Explode"
        value={model.explode}
        disabled={isSinglePart}
        formatValue={formatPercent}
        onChange={explode => setSliderDraft({explode})}
        onCommit={commitFraction}
        style={styles.slider}
      />
      {isSinglePart && (
        <AppText variant="secondary" color="secondaryLabel" style={styles.note}>
          A single part has nothing to pull apart.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slider: {paddingRight: spacing.xs},
  note: {paddingHorizontal: spacing.xs, paddingBottom: spacing.sm},
});
