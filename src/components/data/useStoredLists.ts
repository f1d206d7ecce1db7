import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Services } from '../../services';
import { listBackups } from '../../services/backup/deviceBackups';
import { createRollbackRepository } from '../../services/storage/rollbackRepository';

/** `rows` is undefined until the first load ends, and after a failed load. */
export interface LoadedList<Row> {
  rows?: Row[];
  hasFailed?: boolean;
}

/** Calls `load` on mount and whenever `reloadKey` changes. */
function useLoadedList<Row>(load: (services: Services) => Promise<Row[]>, reloadKey?: string) {
  const services = useServices();
  const [list, setList] = useState<LoadedList<Row>>({});
  useEffect(() => {
    let isCurrent = true;
    load(services).then(
      (rows) => isCurrent && setList({ rows }),
      () => isCurrent && setList({ hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, services, reloadKey]);
  return list;
}

const listRollbackSnapshots = (services: Services) => createRollbackRepository(services).list();

export const useDeviceBackups = (reloadKey?: string) => useLoadedList(listBackups, reloadKey);

export const useRollbackSnapshots = (reloadKey?: string) =>
  useLoadedList(listRollbackSnapshots, reloadKey).rows ?? [];
