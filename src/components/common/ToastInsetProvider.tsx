import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** The total height of the focused screen's bottom bars, such as the tab bar. */
export const ToastInsetContext = createContext(0);

/** Adds the integer `height` to the inset, until the returned function is called. */
export const AddToastInsetContext = createContext<
  ((height: number) => () => void) | null
>(null);

interface ToastInsetProviderProps {
  children: ReactNode;
}

export function ToastInsetProvider({
  children,
}: ToastInsetProviderProps): ReactElement {
  const [inset, setInset] = useState(0);
  const addInset = useCallback((height: number) => {
    setInset(total => total + height);
    return () => setInset(total => total - height);
  }, []);
  return (
    <AddToastInsetContext value={addInset}>
      <ToastInsetContext value={inset}>{children}</ToastInsetContext>
    </AddToastInsetContext>
  );
}
