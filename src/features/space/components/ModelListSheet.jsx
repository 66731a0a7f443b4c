import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  Button,
  Card,
  Icon,
  IconButton,
  ListRow,
  ScrollArea,
  Sheet,
} from '../../../components';
import {spacing} from '../../../theme';
import {useOnshapeOpener} from '../../cadLink';
import {
  selectDisplayedActiveModel,
  selectDisplayedModels,
} from '../../inspection';
import {
  getModelLabel,
  MAX_MODEL_COUNT,
  modelActivated,
  selectCanEditLayout,
  useModelAssets,
  useModelRemoval,
} from '../../models';
import {selectUnits} from '../../preferences';
import {getModelSummary} from '../getModelSummary';
import {describeSide} from './position/positionText';

function ModelRow({model, isActive, canRemove}) {
  const dispatch = useDispatch();
  const handleRemove = useModelRemoval();
  const units = useSelector(selectUnits);
  const name = getModelLabel(model.elementRef);
  const summary = getModelSummary(model, units).join(' · ');
  return (
    <View style={styles.modelRow}>
      <ListRow
        role="radio"
        aria-label={name}
        aria-valuetext={summary}
        aria-checked={isActive}
        title={name}
        subtitle={summary}
        leading={
          <Icon
            name={isActive ? 'radiobox-marked' : 'radiobox-blank'}
            color={isActive ? 'primary' : 'secondaryLabel'}
          />
        }
        onPress={() => dispatch(modelActivated(model.id))}
        style={styles.modelChoice}
      />
      {canRemove && (
        <IconButton
          icon="minus-circle-outline"
          label={`Remove ${name}`}
          color="secondaryLabel"
          onPress={() => handleRemove(model)}
        />
      )}
    </View>
  );
}

/** `onRelocate` and `onMarkWall` are null when they are not available. */
export function ModelListSheet({
  onAddModel,
  onOpenPanel,
  onRelocate,
  onMarkWall,
  onClose,
}) {
  const models = useSelector(selectDisplayedModels);
  const activeModel = useSelector(selectDisplayedActiveModel);
  const canEditLayout = useSelector(selectCanEditLayout);
  const restBounds = useModelAssets(activeModel?.id)?.batchedModel.restBounds;
  const isPlaced = Boolean(restBounds && activeModel.placement.offset);
  const openInOnshape = useOnshapeOpener();

  const actions = [
    isPlaced && {
      title: 'Position',
      icon: 'axis-arrow',
      value: canEditLayout ? 'Gap, angle, height' : 'Set by the host',
      disabled: !canEditLayout,
      onPress: () => onOpenPanel('position'),
    },
    isPlaced &&
      canEditLayout && {
        title: 'Turn',
        icon: 'rotate-3d-variant',
        value: describeSide(activeModel.placement),
        onPress: () => onOpenPanel('turn'),
      },
    isPlaced &&
      onRelocate && {
        title: 'Place again',
        icon: 'gesture-tap',
        onPress: () => onRelocate(activeModel.id),
      },
    onMarkWall && {
      title: 'Mark a wall',
      icon: 'wall',
      value: 'If it isn’t detected',
      onPress: onMarkWall,
    },
    activeModel && {
      title: 'Open in Onshape',
      role: 'link',
      icon: 'open-in-new',
      onPress: () => openInOnshape(activeModel.elementRef),
    },
  ].filter(Boolean);

  return (
    <Sheet
      title="Models"
      detail={`${models.length} of ${MAX_MODEL_COUNT}`}
      onClose={onClose}>
      <ScrollArea contentContainerStyle={styles.content}>
        {models.length > 0 && (
          <Card hasDividers role="radiogroup" aria-label="Active model">
            {models.map(model => (
              <ModelRow
                key={model.id}
                model={model}
                isActive={model === activeModel}
                canRemove={canEditLayout}
              />
            ))}
          </Card>
        )}
        {canEditLayout && (
          <Button
            title="Add a model"
            icon="plus"
            variant="tinted"
            onPress={onAddModel}
          />
        )}
        {actions.length > 0 && (
          <Card hasDividers>
            {actions.map(action => (
              <ListRow
                key={action.title}
                aria-label={action.title}
                aria-valuetext={action.value}
                {...action}
              />
            ))}
          </Card>
        )}
      </ScrollArea>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  modelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  modelChoice: {flex: 1, paddingRight: 0},
});
