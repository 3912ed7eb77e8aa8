import { useState, type ReactElement, type ReactNode } from 'react';
import { HideableContent } from '../../components/lock/HideableContent';
import { useStores } from '../../hooks/useStores';
import { useStoreValue } from '../../hooks/useStoreValue';
import { LockOverlay } from './LockOverlay';

interface LockGateProps {
  children: ReactNode;
}

/** Mounts `children` at the first unlock. A later lock only hides them, so that they keep their state. */
export function LockGate({ children }: LockGateProps): ReactElement {
  const status = useStoreValue(useStores().lockStore, state => state.status);
  const isUnlocked = status === 'unlocked';
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(false);
  if (isUnlocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }
  return (
    <>
      <HideableContent isHidden={!isUnlocked}>
        {hasBeenUnlocked && children}
      </HideableContent>
      {!isUnlocked && status !== 'loading' && status !== 'covered' && (
        <LockOverlay status={status} />
      )}
    </>
  );
}
