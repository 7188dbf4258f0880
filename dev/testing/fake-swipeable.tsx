import type { PropsWithChildren, ReactNode } from "react";

/**
 * A row that is always swiped open. Jest resolves the real component to its CommonJS build, whose gesture callbacks
 * the worklets plugin does not recognize. The end-to-end tests perform the gesture.
 */
export function FakeSwipeable(props: PropsWithChildren<{ renderRightActions: () => ReactNode }>): ReactNode {
  return (
    <>
      {props.children}
      {props.renderRightActions()}
    </>
  );
}
