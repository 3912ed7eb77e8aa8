import {
  createContext,
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** True while a sheet or dialog below the provider is visible. */
export const HasOpenModalContext = createContext(false);

/** Counts one modal as open, until the returned function is called. */
export const RegisterModalContext = createContext<(() => () => void) | null>(
  null,
);

interface OpenModalProviderProps {
  children: ReactNode;
}

export function OpenModalProvider({
  children,
}: OpenModalProviderProps): ReactElement {
  const [openModalCount, setOpenModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setOpenModalCount(count => count + 1);
    return () => setOpenModalCount(count => count - 1);
  }, []);

  return (
    <RegisterModalContext value={registerModal}>
      <HasOpenModalContext value={openModalCount > 0}>
        {children}
      </HasOpenModalContext>
    </RegisterModalContext>
  );
}
