import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { LocalDate } from '../../domain/localDate';
import { DaySheet } from './DaySheet';

type OpenDaySheet = (localDate: LocalDate) => void;

const DaySheetContext = createContext<OpenDaySheet | null>(null);

interface DaySheetProviderProps {
  children: ReactNode;
}

/** Holds a screen's one day sheet, so that opening it renders no chart or calendar. */
export function DaySheetProvider({
  children,
}: DaySheetProviderProps): ReactElement {
  const [localDate, setLocalDate] = useState<LocalDate | null>(null);
  return (
    <DaySheetContext value={setLocalDate}>
      {children}
      {localDate && (
        <DaySheet
          key={localDate}
          localDate={localDate}
          onClosed={() => setLocalDate(null)}
        />
      )}
    </DaySheetContext>
  );
}

export function useOpenDaySheet(): OpenDaySheet {
  const openDaySheet = useContext(DaySheetContext);
  if (!openDaySheet) {
    throw new Error('useOpenDaySheet must be called inside DaySheetProvider');
  }
  return openDaySheet;
}
