import {clamp} from 'es-toolkit';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, Chip} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {RowViewport} from './RowViewport';

// The panel's X-ray, Snapshot and Close buttons lie over the title's right end.
const PANEL_ACTIONS_WIDTH = 3 * TOUCH_TARGET_SIZE - spacing.md;
const DETAIL_ROW_HEIGHT = 24;
const NARROW_WINDOW_WIDTH = 380;
// A longer title would wrap beside those buttons in a narrow panel.
const MAX_SHORT_TITLE_LENGTH = 14;

/** True on a small phone, with large text, and beside the tabs in landscape. */
export function useIsToolNarrow() {
  const {width, height, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH || width > height;
}

/**
 * A tool's headline `title` and subtitle `detail`, above its rows and controls. Within
 * `minHeight`, the rows absorb a change of the others' height, so no button moves.
 */
export function ToolLayout({title, titleColor, detail, minHeight, children}) {
  const isLong = useIsToolNarrow() && title.length > MAX_SHORT_TITLE_LENGTH;
  return (
    <View style={[styles.tool, {minHeight}]}>
      <View role="status" aria-live="polite" style={styles.header}>
        <View style={styles.titleRow}>
          <AppText
            variant={isLong ? 'readout' : 'heading'}
            color={titleColor}
            numberOfLines={2}>
            {title}
          </AppText>
        </View>
        <AppText
          variant="secondary"
          color="secondaryLabel"
          numberOfLines={4}
          style={styles.detail}>
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

/**
 * `rows` of `{key, title, value, color}`; `key` defaults to the title. Beyond
 * `maxRowCount` they add no height to the panel. `minRowCount` reserves
 * height, so that the 3D view does not shift when rows appear.
 */
export function DetailRows({rows, minRowCount = 0, maxRowCount = 4}) {
  return (
    <RowViewport
      rowCount={rows.length}
      rowHeight={DETAIL_ROW_HEIGHT}
      reservedRowCount={clamp(rows.length, minRowCount, maxRowCount)}
      renderList={scrollProps => (
        <ScrollView role="list" {...scrollProps}>
          {rows.map(({key, ...row}) => (
            <DetailRow key={key ?? row.title} {...row} />
          ))}
        </ScrollView>
      )}
    />
  );
}

function DetailRow({title, value, color}) {
  const textProps = {variant: 'secondary', numberOfLines: 1};
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}: ${value}`}
      style={styles.row}>
      <AppText {...textProps} color="secondaryLabel" style={styles.rowTitle}>
        {title}
      </AppText>
      <AppText {...textProps} color={color} style={styles.rowValue}>
        {value}
      </AppText>
    </View>
  );
}

export function ControlRow({children}) {
  return <View style={styles.controlRow}>{children}</View>;
}

/** Insets a tool's typed fields to line up with its title. */
export function FieldGroup({children}) {
  return <View style={styles.fieldGroup}>{children}</View>;
}

/** A Chip that shares a ControlRow's width. A narrow panel shows `shortTitle`, and no icon. */
export function PillButton({title, shortTitle = title, icon, style, ...props}) {
  const isNarrow = useIsToolNarrow();
  return (
    <Chip
      aria-label={title}
      title={isNarrow ? shortTitle : title}
      icon={isNarrow ? undefined : icon}
      style={[styles.pill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: {paddingHorizontal: spacing.lg, paddingBottom: 2},
  titleRow: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: PANEL_ACTIONS_WIDTH,
    paddingVertical: spacing.xs,
  },
  detail: {marginTop: -spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: DETAIL_ROW_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  rowTitle: {flex: 1},
  rowValue: {fontWeight: '500', fontVariant: ['tabular-nums']},
  controlRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingBottom: 2,
  },
  fieldGroup: {
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: 2,
  },
  pill: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
});
