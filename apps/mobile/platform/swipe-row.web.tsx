import { useRef, useState, type CSSProperties, type ReactNode } from 'react';
import type { SwipeRowProps } from './twins';

const TRACK: CSSProperties = {
  display: 'flex',
  overflow: 'auto hidden',
  overscrollBehaviorX: 'contain',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};
const ROW: CSSProperties = { flex: '0 0 100%', minWidth: 0, scrollSnapAlign: 'start' };
const ACTIONS: CSSProperties = { display: 'flex', flex: 'none', scrollSnapAlign: 'end' };

/** The browser's own scrolling does the swipe, which keeps the gesture libraries off the web. */
export function SwipeRow({ renderActions, children }: SwipeRowProps): ReactNode {
  const track = useRef<HTMLDivElement>(null);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => track.current?.scrollTo({ left: 0 });

  return (
    <div
      ref={track}
      style={TRACK}
      onScroll={({ currentTarget }) => setIsOpen(currentTarget.scrollLeft > 0)}
    >
      <div style={ROW}>{children}</div>
      {renderActions && (
        <div style={ACTIONS} inert={!isOpen} aria-hidden={!isOpen}>
          {renderActions(close)}
        </div>
      )}
    </div>
  );
}
