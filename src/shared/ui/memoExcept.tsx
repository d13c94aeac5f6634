import {createContext, memo, use, type FunctionComponent, type ReactNode} from 'react';
import useLatestCallback from 'use-latest-callback';

// Plain `memo` does nothing for a component that is handed a new function or element each time.

/** For a control: it is redrawn when its look changes, and not for a new `onPress`. */
export function memoExceptPress<Props extends {onPress(): void}>(
  Control: FunctionComponent<Props>,
) {
  const Memoised = memo<Props>(Control);
  return function WithLatestPress(props: Props) {
    return <Memoised {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}

/** For a wrapper that is slow to redraw, such as a gesture: new children pass it by. */
export function memoExceptChildren<Props extends {children?: ReactNode}>(
  Wrapper: FunctionComponent<Props>,
) {
  const Memoised = memo<Props>(Wrapper);
  const Children = createContext<ReactNode>(null);
  const Slot = () => use(Children);
  const slot = <Slot />;
  return function WithLatestChildren(props: Props) {
    return (
      <Children value={props.children}>
        <Memoised {...props}>{slot}</Memoised>
      </Children>
    );
  };
}
