import { createSampleHousehold } from './household';
import { getLocalDay } from '../../src/budget/calendar';
import type { Services } from '../../src/services';
import { createSnapshotRepository } from '../../src/services/storage/snapshotRepository';

const ITEM_COUNTS: Record<string, number> = { usual: 40, large: 400 };

/** Fills a sample's storage the first time that it is opened. */
export async function seedSample(services: Services, sample: string | null): Promise<void> {
  const itemCount = ITEM_COUNTS[sample ?? ''];
  const repository = createSnapshotRepository(services);
  if (!itemCount || (await repository.open()).outcome !== 'firstLaunch') return;
  await repository.commit(
    createSampleHousehold({
      itemCount,
      seed: 1,
      today: getLocalDay(services.clock.now()),
      locale: services.locale,
    }),
  );
}
