import type { DataMarker, KeyValueStorage } from '../../src/services/storage/interfaces';

export function createMarker(system: KeyValueStorage): DataMarker {
  return {
    exists: async () => (await system.getItem('marker')) !== null,
    create: () => system.setItem('marker', 'yes'),
  };
}
