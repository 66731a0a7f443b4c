import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Button, Dialog, Icon} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {getModelLabel} from '../elementRefs';
import {useModelRemoval} from '../hooks/undoHooks';
import {getModelLiveState, selectLiveState} from '../live/liveState';
import {checkRequested, retryRequested} from '../state/loadStatusSlice';
import {
  selectCanEditLayout,
  selectLiveStatus,
  selectModels,
} from '../state/selectors';
import {
  LIVE_STATE_STYLES,
  getLastCheckText,
  getModelStatusText,
  getSummaryText,
} from './liveTexts';

export function LiveDetailDialog({onClose}) {
  const dispatch = useDispatch();
  const handleRemove = useModelRemoval();
  const liveState = useSelector(selectLiveState);
  const models = useSelector(selectModels);
  const {connection, checkedAt, isChecking} = useSelector(selectLiveStatus);
  const hasWorkspace = models.some(model => !model.elementRef.versionId);

  // The dialog would cover the toast that offers Undo.
  function removeAndClose(model) {
    handleRemove(model);
    onClose();
  }

  return (
    <Dialog
      title={LIVE_STATE_STYLES[liveState].label}
      message={getSummaryText(liveState, connection)}
      onClose={onClose}>
      {models.map(model => (
        <ModelStatus key={model.id} model={model} onRemove={removeAndClose} />
      ))}
      {(hasWorkspace || checkedAt !== null) && (
        <AppText variant="secondary" color="secondaryLabel">
          {getLastCheckText(checkedAt)}
        </AppText>
      )}
      <Button
        title="Check now"
        isLoading={isChecking}
        onPress={() => dispatch(checkRequested())}
      />
      <Button title="Close" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

function ModelStatus({model, onRemove}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const canEditLayout = useSelector(selectCanEditLayout);
  const {color, icon} = LIVE_STATE_STYLES[getModelLiveState(model)];
  const label = getModelLabel(model.elementRef);

  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.rowBody}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {label}
        </AppText>
        <AppText variant="secondary" color="secondaryLabel">
          {getModelStatusText(model)}
        </AppText>
        {model.state === 'failed' && (
          <View style={styles.actions}>
            <Button
              title="Retry"
              aria-label={`Retry ${label}`}
              variant="tinted"
              isCompact
              onPress={() => dispatch(retryRequested(model.id))}
            />
            {canEditLayout && (
              <Button
                title="Remove"
                aria-label={`Remove ${label}`}
                variant="destructive"
                isCompact
                onPress={() => onRemove(model)}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  rowBody: {flex: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
}));
