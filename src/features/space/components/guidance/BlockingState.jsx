import {Platform, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';

import {Button, EmptyState} from '../../../../components';
import {getErrorMessage} from '../../../../errors';
import {useServices} from '../../../../services';
import {createThemedStyles, TOUCH_TARGET_SIZE} from '../../../../theme';
import {useOnshapeOpener} from '../../../cadLink';
import {
  retryModel,
  selectCanEditLayout,
  useModelRemoval,
} from '../../../models';
import {AccessDeniedState, selectDeniedDocumentIds} from '../../../session';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';

const DEFAULT_FAILURE = {
  icon: 'alert-circle-outline',
  title: 'This model didn’t load',
};

const NO_ACCESS_FAILURE = {icon: 'lock-outline', title: 'No access'};

const FAILURES_BY_CODE = {
  'model/empty': {icon: 'cube-off-outline', title: 'Nothing here yet'},
  'model/not-downloaded': {icon: 'cloud-off-outline', title: 'Not downloaded'},
  'cad/export-not-permitted': {
    icon: 'lock-outline',
    title: 'Export permission needed',
  },
  'cad/no-access': NO_ACCESS_FAILURE,
  'session/no-cad-access': NO_ACCESS_FAILURE,
};

function ArUnavailable({isCompact, onViewIn3d}) {
  return (
    <EmptyState
      isCompact={isCompact}
      icon="camera-off-outline"
      title="AR couldn’t start"
      message={
        Platform.OS === 'android'
          ? 'Install or update Google Play Services for AR in the Play Store, then open your model again.'
          : 'Close any other app that is using the camera, then open your model again.'
      }>
      <Button
        title="View in 3D instead"
        icon="cube-outline"
        onPress={onViewIn3d}
      />
    </EmptyState>
  );
}

function CameraDenied({isCompact, onViewIn3d}) {
  const {permissions} = useServices();
  return (
    <EmptyState
      isCompact={isCompact}
      icon="camera-off-outline"
      title="Dryfit needs the camera"
      message="It uses the camera to find surfaces and show your model in the room. No picture leaves this phone unless you share it.">
      <Button
        title="Open settings"
        onPress={() => permissions.openSettings()}
      />
      <Button
        title="View in 3D instead"
        variant="secondary"
        onPress={onViewIn3d}
      />
    </EmptyState>
  );
}

function FailedModel({model, isCompact}) {
  const {id, errorCode} = model;
  const handleRemove = useModelRemoval();
  const openInOnshape = useOnshapeOpener();
  const dispatch = useDispatch();
  const canEditLayout = useSelector(selectCanEditLayout);
  return (
    <EmptyState
      isCompact={isCompact}
      {...(FAILURES_BY_CODE[errorCode] ?? DEFAULT_FAILURE)}
      message={getErrorMessage({code: errorCode})}>
      <Button title="Retry" onPress={() => dispatch(retryModel(id))} />
      {canEditLayout && (
        <Button
          title="Remove"
          variant="secondary"
          onPress={() => handleRemove(model)}
        />
      )}
      <Button
        title="Open in Onshape"
        role="link"
        variant="plain"
        icon="open-in-new"
        onPress={() => openInOnshape(model.elementRef)}
      />
    </EmptyState>
  );
}

function NoModels({isCompact, onAddModel}) {
  const canEditLayout = useSelector(selectCanEditLayout);
  const deniedIds = useSelector(selectDeniedDocumentIds);
  if (!canEditLayout && deniedIds.length > 0) {
    return <AccessDeniedState documentIds={deniedIds} isCompact={isCompact} />;
  }
  return (
    <EmptyState
      isCompact={isCompact}
      icon="cube-outline"
      title="This space is empty"
      message={
        canEditLayout
          ? 'Add a Part Studio or an Assembly to see it in the room.'
          : 'Models appear here when the host adds them.'
      }>
      {canEditLayout && (
        <Button title="Add a model" icon="plus" onPress={onAddModel} />
      )}
    </EmptyState>
  );
}

const COMPONENTS_BY_PHASE = {
  arUnavailable: ArUnavailable,
  cameraDenied: CameraDenied,
  failed: FailedModel,
  noModels: NoModels,
};

export const isBlockingPhase = phase => phase in COMPONENTS_BY_PHASE;

/** Covers the scene in a phase that has nothing to show in it. */
export function BlockingState({phase, ...props}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const Content = COMPONENTS_BY_PHASE[phase];
  const padding = {
    paddingTop: insets.top + TOUCH_TARGET_SIZE,
    paddingBottom: insets.bottom,
  };
  return (
    Content && (
      <ScrollView
        style={styles.cover}
        contentContainerStyle={[styles.content, padding]}>
        <Content isCompact={isCompact} {...props} />
      </ScrollView>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {position: 'absolute', inset: 0, backgroundColor: colors.background},
  content: {flexGrow: 1},
}));
