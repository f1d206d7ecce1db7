import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseSheet } from './PauseSheet';
import { joinPauses, pauseIn, resumeIn } from '../../budget/pauses';
import { useFormat, useThisMonth } from '../../hooks/store';
import { useUndoable } from '../../hooks/useUndoable';
import { saveItem } from '../../store/thunks/items';
import type { Pause, RecurringItem } from '../../types/item';
import { LinkButton } from '../common/Button';
import { MenuRow } from '../common/CardRow';
import { Column } from '../common/layout';
import { usePresent } from '../common/OverlayHost';
import { SectionTitle } from '../common/SectionTitle';

/** An item's pauses. Changes to them are saved at once, apart from the form above. */
export const Pauses = memo(function Pauses({ item }: { item: RecurringItem }) {
  const { t } = useTranslation();
  const { shortMonth, span } = useFormat();
  const present = usePresent();
  const undoable = useUndoable();
  const thisMonth = useThisMonth();
  const save = (pauses: Pause[]) =>
    undoable(saveItem({ ...item, pauses: joinPauses(pauses) }), t('pauses.saved'));

  async function edit(pause?: Pause) {
    const replacement = await present<Pause[]>((close) => (
      <PauseSheet pause={pause ?? { from: thisMonth }} isRemovable={!!pause} onClose={close} />
    ));
    if (replacement) save([...item.pauses.filter((other) => other !== pause), ...replacement]);
  }

  return (
    <Column $gap="sm">
      <SectionTitle title={t('pauses.title')} />
      {item.pauses.map((pause) => (
        <MenuRow
          key={pause.from}
          title={
            pause.to
              ? span(pause.from, pause.to)
              : t('pauses.open', { from: shortMonth(pause.from) })
          }
          testID="pause-row"
          onPress={() => edit(pause)}
        />
      ))}
      {pauseIn(item, thisMonth) ? (
        <LinkButton
          icon="play-outline"
          label={t('pauses.resume')}
          onPress={() => save(resumeIn(item.pauses, thisMonth))}
        />
      ) : (
        <LinkButton
          icon="pause-outline"
          label={t('pauses.add')}
          testID="pause-add"
          onPress={() => edit()}
        />
      )}
    </Column>
  );
});
