import { createContext, useContext, useEffect } from 'react';

/** Receives the time at which a screen's data was fetched, for its connection banner. */
export const SavedAtContext = createContext<(timestamp: number) => void>(() => {});

export function useReportSavedAt(timestamp: number): void {
  const reportSavedAt = useContext(SavedAtContext);
  useEffect(() => {
    if (timestamp) {
      reportSavedAt(timestamp);
    }
  }, [reportSavedAt, timestamp]);
}
