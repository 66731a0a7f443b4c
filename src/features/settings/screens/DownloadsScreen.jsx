import {compact} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  ScreenHeader,
  TouchBlocker,
} from '../../../components';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {useCadLink} from '../../cadLink';
import {
  createSectionItems,
  ModelThumbnail,
  SectionedList,
  useSpaceActions,
} from '../../documents';
import {getModelLabel} from '../../models';
import {formatCount} from '../../preferences';
import {formatFileSize} from '../formatFileSize';
import {useConfirmedAction} from '../hooks/useConfirmedAction';
import {useDownloads} from '../hooks/useDownloads';

export function DownloadsScreen({navigation}) {
  const {models, totalSizeBytes, refreshDownloads} = useDownloads();
  const {openInSpace} = useSpaceActions(() => navigation.navigate('Space'));
  // Downloads outlive an expired link, but the Space route does not.
  const isLinked = useCadLink()?.status === 'linked';
  const summary = `${formatCount(models.length, 'model')} · ${formatFileSize(totalSizeBytes)}`;

  return (
    <Screen>
      <ScreenHeader title="Downloaded models" onBack={navigation.goBack} />
      {models.length > 0 ? (
        <SectionedList
          items={createSectionItems(summary, models, model => model.modelKey)}
          renderRow={model => (
            <DownloadRow
              model={model}
              onOpen={isLinked ? openInSpace : undefined}
              onRemoved={refreshDownloads}
            />
          )}
          ListFooterComponent={<DownloadsFooter onRemoved={refreshDownloads} />}
        />
      ) : (
        <EmptyState
          icon="download-outline"
          title="No downloaded models"
          message="Open a model once, and it stays on this phone for workshops without signal."
        />
      )}
      <TouchBlocker />
    </Screen>
  );
}

function DownloadRow({
  model: {modelKey, elementRef, isPartial, sizeBytes},
  onOpen,
  onRemoved,
}) {
  const {modelCache} = useServices();
  const {documentName, name} = elementRef;
  const subtitle = compact([
    isPartial && 'Incomplete',
    formatFileSize(sizeBytes),
    documentName !== name && documentName,
  ]).join(' · ');
  const label = getModelLabel(elementRef);
  const {requestAction} = useConfirmedAction({
    confirmation: {
      title: 'Remove this download?',
      message: `${label} downloads again the next time you open it.`,
      confirmTitle: 'Remove',
    },
    performAction: () => modelCache.removeModel(modelKey).finally(onRemoved),
  });

  return (
    <View style={styles.row}>
      <ListRow
        leading={<ModelThumbnail elementRef={elementRef} />}
        title={label}
        subtitle={subtitle}
        aria-label={onOpen && `Open ${label}`}
        accessibilityHint={subtitle}
        onPress={onOpen && (() => onOpen(elementRef))}
        style={styles.model}
      />
      <IconButton
        icon="delete-outline"
        label={`Remove ${label}`}
        color="secondaryLabel"
        onPress={requestAction}
      />
    </View>
  );
}

function DownloadsFooter({onRemoved}) {
  const {modelCache} = useServices();
  const {isPending, requestAction} = useConfirmedAction({
    confirmation: {
      title: 'Remove all downloads?',
      message:
        'Your spaces and pins stay. Each model downloads again the next time you open it.',
      confirmTitle: 'Remove all',
    },
    performAction: () => modelCache.clearCache().finally(onRemoved),
  });

  return (
    <View style={styles.footer}>
      <AppText variant="secondary" color="secondaryLabel">
        Tap a model to open it, also without a connection. When Dryfit needs
        room, it removes the ones you used longest ago, but never a pinned one.
      </AppText>
      <Button
        title="Remove all downloads"
        variant="destructive"
        isLoading={isPending}
        onPress={requestAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  model: {flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs},
  footer: {gap: spacing.lg, paddingTop: spacing.md},
});
