import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Screen,
  ScreenHeader,
} from '../../../components';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {
  createSectionItems,
  ModelThumbnail,
  SectionedList,
} from '../../documents';
import {getModelLabel} from '../../models';
import {formatCount} from '../../preferences';
import {formatFileSize} from '../formatFileSize';
import {useConfirmedAction} from '../hooks/useConfirmedAction';
import {useDownloads} from '../hooks/useDownloads';

export function DownloadsScreen({navigation}) {
  const {models, totalSizeBytes, refreshDownloads} = useDownloads();
  const summary = `${formatCount(models.length, 'model')} · ${formatFileSize(totalSizeBytes)}`;

  return (
    <Screen>
      <ScreenHeader title="Downloaded models" onBack={navigation.goBack} />
      {models.length > 0 ? (
        <SectionedList
          items={createSectionItems(summary, models, model => model.modelKey)}
          renderRow={model => (
            <DownloadRow model={model} onRemoved={refreshDownloads} />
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
    </Screen>
  );
}

function DownloadRow({model: {modelKey, elementRef, sizeBytes}, onRemoved}) {
  const {modelCache} = useServices();
  const {documentName, name} = elementRef;
  const documentSuffix = documentName === name ? '' : ` · ${documentName}`;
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
    <ListRow
      leading={<ModelThumbnail elementRef={elementRef} />}
      title={label}
      subtitle={formatFileSize(sizeBytes) + documentSuffix}
      trailing={
        <IconButton
          icon="delete-outline"
          label={`Remove ${label}`}
          color="secondaryLabel"
          onPress={requestAction}
        />
      }
      style={styles.row}
    />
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
        These open without a connection. When Dryfit needs room, it removes the
        ones you used longest ago, but never a pinned one.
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
  row: {paddingLeft: spacing.md, paddingRight: spacing.xs},
  footer: {gap: spacing.lg, paddingTop: spacing.md},
});
