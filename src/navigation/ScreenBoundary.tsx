import {useIsFocused} from '@react-navigation/native';
import {Component, Suspense, useState, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {ErrorState} from '../components/ErrorState';
import {Screen} from '../components/Screen';
import {Spinner} from '../components/Spinner';
import {resetFailedScreens} from './lazyScreen';

interface BoundaryState {
  error: Error | null;
}

/** Shows a spinner while a lazy screen loads, and confines a render error to its screen. */
class ScreenBoundary extends Component<PropsWithChildren, BoundaryState> {
  state: BoundaryState = {error: null};

  static getDerivedStateFromError(error: Error): BoundaryState {
    return {error};
  }

  retryRender = () => {
    resetFailedScreens();
    this.setState({error: null});
  };

  render() {
    if (this.state.error) {
      return (
        <Screen title={null}>
          <ErrorState error={this.state.error} onRetry={this.retryRender} />
        </Screen>
      );
    }
    const spinner = (
      <View className="flex-1 justify-center">
        <Spinner />
      </View>
    );
    return <Suspense fallback={spinner}>{this.props.children}</Suspense>;
  }
}

/** Keeps the tabs under a linked screen from loading the map before the user goes there. */
function MountOnFocus({children}: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) {
    setWasFocused(true);
  }
  return wasFocused ? children : null;
}

export function renderScreenBoundary({children}: {children: ReactElement}) {
  return (
    <ScreenBoundary>
      <MountOnFocus>{children}</MountOnFocus>
    </ScreenBoundary>
  );
}
