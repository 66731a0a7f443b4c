import {Component} from 'react';
import {StyleSheet} from 'react-native';

import {Button, EmptyState, Screen, ScrollArea} from '../../../components';
import {ServicesContext} from '../../../services';
import {shareCrashLog} from '../shareCrashLog';

/** Records a rendering error, and offers to mount its children afresh. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.context.crashLog.recordError(error);
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const services = this.context;
    return (
      <Screen>
        <ScrollArea contentContainerStyle={styles.content}>
          <EmptyState
            icon="wrench-outline"
            title="Something went wrong"
            message="Your spaces, pins and comments are safe. The details are in a crash log that stays on this phone.">
            <Button
              title="Restart Dryfit"
              onPress={() => this.setState({hasError: false})}
            />
            <Button
              title="Share crash log"
              variant="secondary"
              onPress={() =>
                shareCrashLog(services).catch(services.crashLog.recordError)
              }
            />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
