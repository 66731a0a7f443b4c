import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Screen, ScreenHeader, ScrollArea} from '../../../components';
import {spacing} from '../../../theme';

/** A titled, scrolling screen. `actions` go at the end of its header. */
export function SettingsPage({title, actions, onBack, children}) {
  const insets = useSafeAreaInsets();
  return (
    <Screen edges={['top']}>
      <ScreenHeader title={title} onBack={onBack}>
        {actions}
      </ScreenHeader>
      <ScrollArea
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: spacing.lg,
          paddingBottom: spacing.lg + insets.bottom,
        }}>
        {children}
      </ScrollArea>
    </Screen>
  );
}
