import {useIsFocused} from '@react-navigation/native';

import {DisplayNameScreen} from '../features/account';
import {LinkCadScreen, useCadLink} from '../features/cadLink';
import {DrawingLayer, useCommentOutbox} from '../features/comments';
import {DocumentsScreen, ElementsScreen} from '../features/documents';
import {useSpaceSync} from '../features/models';
import {usePinSync} from '../features/pins';
import {SummarySheet, useSessionConnection} from '../features/session';
import {
  CrashLogScreen,
  DownloadsScreen,
  PrivacyScreen,
  SettingsScreen,
  UnsentCommentsScreen,
  useSignOut,
} from '../features/settings';
import {SpaceScreen} from '../features/space';
import {usePictureCleanup} from '../features/views';
import {AppStack, Stack} from './AppStack';

export function SignedInNavigator() {
  const isLinked = useCadLink()?.status === 'linked';
  return (
    <>
      <BackgroundTasks />
      <AppStack>
        {isLinked ? (
          <>
            <Stack.Screen name="Documents" component={DocumentsRoute} />
            <Stack.Screen name="Elements" component={ElementsScreen} />
            <Stack.Screen
              name="Space"
              component={SpaceScreen}
              // A swipe in Space drags the model, so it must not navigate back.
              options={{gestureEnabled: false}}
            />
          </>
        ) : (
          <Stack.Screen name="LinkCad" component={LinkCadRoute} />
        )}
        <Stack.Group navigationKey={isLinked ? 'linked' : 'unlinked'}>
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="Downloads" component={DownloadsScreen} />
          <Stack.Screen
            name="UnsentComments"
            component={UnsentCommentsScreen}
          />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="CrashLog" component={CrashLogScreen} />
        </Stack.Group>
      </AppStack>
      <DrawingLayer />
    </>
  );
}

/** Work that continues whichever screen is open. */
function BackgroundTasks() {
  useSpaceSync();
  usePinSync();
  useCommentOutbox();
  useSessionConnection();
  usePictureCleanup();
  return null;
}

/** A guest arrives here when a session ends, and so does a phone that was away. */
function DocumentsRoute(props) {
  const isFocused = useIsFocused();
  return (
    <>
      <DocumentsScreen {...props} />
      {isFocused && <SummarySheet />}
    </>
  );
}

function LinkCadRoute(props) {
  return <LinkCadScreen {...props} onSignOut={useSignOut()} />;
}
