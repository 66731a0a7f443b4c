import {StyleSheet} from 'react-native';
import {AppText, Icon, Touchable} from '../../../components';

export function PanelTab({title, icon, isSelected, onPress}) {
  const color = isSelected ? 'link' : 'label';
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <Icon name={icon} color={color} />
      <AppText variant="label" color={color} numberOfLines={1}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
  },
});
