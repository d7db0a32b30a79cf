import type { ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeRowProps } from './twins';

export function SwipeRow({ renderActions, children }: SwipeRowProps): ReactNode {
  return (
    <Swipeable
      enabled={renderActions !== null}
      overshootRight={false}
      renderRightActions={(_progress, _drag, row) => renderActions?.(() => row.close())}
    >
      {children}
    </Swipeable>
  );
}
