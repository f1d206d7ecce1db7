import { useTranslation } from 'react-i18next';

import { bookMonth } from '../../budget/month';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { getBalanceTone } from '../../components/common/FigureCard';
import { FigureLine } from '../../components/common/FigureLine';
import { Column } from '../../components/common/layout';
import { Note, ErrorMessage } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SetupRow } from '../../components/setup/SetupRow';
import { useSetupForm } from '../../components/setup/useSetupForm';
import { useFormat, useRootDispatch, useRootSelector, useThisMonth } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMonth } from '../../hooks/useMonth';
import { itemsSaved } from '../../store/events';
import { selectRoundingUnit } from '../../store/selectors/household';

export function QuickSetupScreen() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const dispatch = useRootDispatch();
  const thisMonth = useThisMonth();
  const { control, drafts, items, faulty, isDirty, handleSubmit } = useSetupForm();
  const leave = useLeaveGuard(isDirty);
  const roundingUnit = useRootSelector(selectRoundingUnit);
  const availableCents =
    useMonth(thisMonth).availableCents +
    bookMonth({ items, roundingUnit }, thisMonth).availableCents;

  function save() {
    dispatch(itemsSaved({ items }));
    leave();
  }

  const footer = (
    <>
      {faulty.length > 0 && (
        <ErrorMessage>
          {t('setup.check', { names: faulty.map(({ name }) => name).join(', ') })}
        </ErrorMessage>
      )}
      <FigureLine
        label={t('common.availableThisMonth')}
        value={money(availableCents)}
        tone={getBalanceTone(availableCents)}
        testID="setup-available"
      />
      <Button
        label={items.length > 0 ? t('setup.add', { count: items.length }) : t('common.done')}
        testID="setup-save"
        onPress={() => handleSubmit(save)()}
      />
    </>
  );

  return (
    <StackedScreen closes title={t('setup.title')} footer={footer}>
      <List
        form
        data={drafts}
        // Every field stays mounted, so that the keyboard stays up and an error can take the focus.
        windowSize={21}
        removeClippedSubviews={false}
        ListHeaderComponent={drafts.length > 0 ? <Note>{t('setup.note')}</Note> : undefined}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            title={t('setup.empty.title')}
            message={t('setup.empty.message')}
          />
        }
        renderItem={({ item: draft, index }) => (
          <Column $gap="sm">
            {draft.kind !== drafts[index - 1]?.kind && (
              <SectionTitle title={t(`common.kinds.${draft.kind}`)} />
            )}
            <SetupRow control={control} draft={draft} at={index} />
          </Column>
        )}
      />
    </StackedScreen>
  );
}
