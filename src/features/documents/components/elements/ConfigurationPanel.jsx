import {ScrollView, StyleSheet} from 'react-native';

import {
  Chip,
  EmptyState,
  ScrollArea,
  SectionLabel,
  useChipScroller,
} from '../../../../components';
import {useConfigurationParameters} from '../../../../queries';
import {spacing} from '../../../../theme';
import {MissingDataState, RowsSkeleton} from '../QueryStates';
import {ConfigurationForm} from './ConfigurationForm';

/** Reads one element's inputs at a time, because each read spends CAD quota. */
export function ConfigurationPanel({
  elementRefs,
  selectedId,
  onSelect,
  onOpen,
  onAdd,
}) {
  const elementRef =
    elementRefs.find(({elementId}) => elementId === selectedId) ??
    elementRefs[0];

  return (
    <ScrollArea contentContainerStyle={styles.content}>
      {elementRefs.length > 1 && (
        <ElementChips
          elementRefs={elementRefs}
          selectedId={elementRef.elementId}
          onSelect={onSelect}
        />
      )}
      <ElementConfiguration
        elementRef={elementRef}
        onOpen={onOpen}
        onAdd={onAdd}
      />
    </ScrollArea>
  );
}

function ElementChips({elementRefs, selectedId, onSelect}) {
  const {scrollerProps, getChipProps} = useChipScroller(selectedId);
  return (
    <>
      <SectionLabel>Model</SectionLabel>
      <ScrollView
        {...scrollerProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}>
        {elementRefs.map(({elementId, kind, name}) => (
          <Chip
            key={elementId}
            title={name}
            aria-label={`Configure ${name}`}
            icon={
              kind === 'assembly' ? 'package-variant-closed' : 'cube-outline'
            }
            isSelected={elementId === selectedId}
            onPress={() => onSelect(elementId)}
            {...getChipProps(elementId)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
    </>
  );
}

function ElementConfiguration({elementRef, onOpen, onAdd}) {
  const {data, error, refetch} = useConfigurationParameters(elementRef);

  if (!data) {
    return (
      <MissingDataState
        subject="the configurations"
        error={error}
        onRetry={refetch}>
        <RowsSkeleton label="Loading configurations" />
      </MissingDataState>
    );
  }
  if (data.parameters.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="tune-variant"
        title="No configurations"
        message={`${elementRef.name} has no configuration inputs in Onshape.`}
        style={styles.empty}
      />
    );
  }
  return (
    <ConfigurationForm
      // The form's values are positional, so other inputs need a new form.
      key={JSON.stringify([elementRef.elementId, data.parameters])}
      elementRef={elementRef}
      parameters={data.parameters}
      onOpen={onOpen}
      onAdd={onAdd}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  chipScroller: {flexGrow: 0, marginHorizontal: -spacing.lg},
  chips: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  chip: {maxWidth: 240},
  empty: {marginTop: spacing.xxl},
});
