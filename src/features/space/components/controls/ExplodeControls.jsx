import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText, Slider} from '../../../../components';
import {spacing} from '../../../../theme';
import {useSliderDraft} from '../../../models';
import {changeExplode} from '../../layoutThunks';
import {ExplodeStyleChips} from './ExplodeStyleChips';

const getPercent = fraction => Math.round(fraction * 100);

const formatPercent = fraction => `${getPercent(fraction)}%`;

export function ExplodeControls({scene, model}) {
  const dispatch = useDispatch();
  const setSliderDraft = useSliderDraft(scene, model.id);
  const isSinglePart = model.partCount < 2;

  function commitFraction(fraction) {
    dispatch(changeExplode(model.id, getPercent(fraction) / 100));
    setSliderDraft(null);
  }

  return (
    <>
      {!isSinglePart && <ExplodeStyleChips model={model} />}
      <Slider
        label="Explode"
        value={model.viewState.explode}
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
