import { useState } from 'react';

import { useHouseholdImport } from './useHouseholdImport';
import { useTaskRunner } from './useTaskRunner';

/** What the sections of Backup & data share: the task runner, the import flow and one error. */
export function useDataTasks() {
  const importFlow = useHouseholdImport();
  const [settledTaskCount, setSettledTaskCount] = useState(0);
  const taskRunner = useTaskRunner((errorMessage) => {
    importFlow.setProblem(errorMessage);
    setSettledTaskCount((count) => count + 1);
  });
  return { ...importFlow, ...taskRunner, settledTaskCount };
}

export interface DataSectionProps {
  tasks: ReturnType<typeof useDataTasks>;
}
