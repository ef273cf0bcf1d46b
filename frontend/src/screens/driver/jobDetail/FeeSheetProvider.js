import { createContext, useContext, useState } from 'react';
import { FeeSheet } from './FeeSheet';

const FeeSheetContext = createContext(null);

/** Returns `openFeeSheet(job)`. */
export function useOpenFeeSheet() {
  return useContext(FeeSheetContext);
}

/**
 * Hosts the fee sheet with the job as the driver saw it. The screen below changes when any driver takes the job,
 * and a payment in progress must outlive that change to report its outcome.
 */
export function FeeSheetProvider({ children }) {
  const [job, setJob] = useState(null);
  return (
    <FeeSheetContext value={setJob}>
      {children}
      {job && <FeeSheet job={job} onClose={() => setJob(null)} />}
    </FeeSheetContext>
  );
}
