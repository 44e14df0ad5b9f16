import {lazy, type ComponentType} from 'react';

const pendingResets: (() => void)[] = [];

/** Lets screens that failed to load try again. React.lazy alone would cache the failure. */
export function resetFailedScreens(): void {
  pendingResets.splice(0).forEach(reset => reset());
}

/** Loads a screen's code on its first render. */
export function lazyScreen<Props extends object>(loadScreen: () => Promise<ComponentType<Props>>) {
  let Screen = lazy(loadModule);

  async function loadModule(): Promise<{default: ComponentType<Props>}> {
    try {
      return {default: await loadScreen()};
    } catch (error) {
      pendingResets.push(() => {
        Screen = lazy(loadModule);
      });
      throw error;
    }
  }

  return function LazyScreen(props: Props) {
    return <Screen {...props} />;
  };
}
