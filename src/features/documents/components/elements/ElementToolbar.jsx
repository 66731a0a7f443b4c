import {View} from 'react-native';

import {
  AppText,
  Icon,
  Touchable,
  useIsNarrowLayout,
} from '../../../../components';
import {createThemedStyles, radii, spacing} from '../../../../theme';
import {describeRevision} from '../../revisions';

/** Each button opens its panel in place of the element list, or closes it. */
export function ElementToolbar({document, revision, openPanel, onTogglePanel}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const {icon, detail, shortDetail} = describeRevision(revision);
  const revisionName = revision.versionName ?? document.workspaceName ?? 'Main';
  const isChoosingRevision = openPanel === 'revisions';
  const isConfiguring = openPanel === 'configuration';

  return (
    <View style={styles.toolbar}>
      <Touchable
        aria-label={`Workspace or version: ${revisionName}`}
        aria-expanded={isChoosingRevision}
        onPress={() => onTogglePanel('revisions')}
        style={[
          styles.button,
          styles.selector,
          isChoosingRevision && styles.open,
        ]}>
        <Icon name={icon} />
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
          {revisionName}
        </AppText>
        <AppText
          variant="secondary"
          color="secondaryLabel"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.detail}>
          {isNarrow ? shortDetail : detail}
        </AppText>
        <Icon name={isChoosingRevision ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      <Touchable
        aria-label="Configurations"
        aria-expanded={isConfiguring}
        onPress={() => onTogglePanel('configuration')}
        style={[styles.button, isConfiguring && styles.open]}>
        <Icon name={isConfiguring ? 'close' : 'tune-variant'} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
  },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.divider,
    backgroundColor: colors.field,
  },
  open: {borderColor: colors.primary},
  selector: {flex: 1},
  name: {flexShrink: 1},
  detail: {flex: 1},
}));
