import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Banner} from '../../../components';
import {spacing} from '../../../theme';
import {getModelStatusText, retryModel} from '../../models';
import {formatNotes} from '../structureText';
import {DecalCheckRow} from './DecalCheckRow';

/** What `model` goes without, above its tree. */
export function LoadNotes({model, assets}) {
  const dispatch = useDispatch();
  const retryAction = {
    title: 'Retry',
    onPress: () => dispatch(retryModel(model.id)),
  };
  return (
    <View style={styles.notes}>
      {model.missingPartCount > 0 && model.errorCode && (
        <Banner
          tone="warning"
          message={getModelStatusText(model)}
          action={
            model.retryAt
              ? null
              : {...retryAction, isLoading: model.isStreaming}
          }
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
