import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Banner} from '../../../components';
import {spacing} from '../../../theme';
import {getModelStatusText, retryModel} from '../../models';
import {formatNotes} from '../structureText';
import {DecalCheckRow} from './DecalCheckRow';

/** Reports the missing parts and decals of `model`, above its tree. */
export function LoadNotes({model, assets}) {
  const dispatch = useDispatch();
  const retryAction = {
    title: 'Retry',
    isLoading: model.isStreaming && !model.hasFailedRequests,
    onPress: () => dispatch(retryModel(model.id)),
  };
  const hasFailure = model.hasFailedRequests || Boolean(model.errorCode);
  return (
    <View style={styles.notes}>
      {model.missingPartCount > 0 && hasFailure && (
        <Banner
          tone="warning"
          message={getModelStatusText(model)}
          action={model.retryAt ? null : retryAction}
          style={styles.note}
        />
      )}
      {assets.notes.length > 0 && (
        <Banner
          tone="warning"
          message={formatNotes(assets.notes)}
          style={styles.note}
        />
      )}
      <DecalCheckRow modelId={model.id} assets={assets} style={styles.note} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {marginHorizontal: spacing.lg},
  note: {marginBottom: spacing.sm},
});
