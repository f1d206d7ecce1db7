import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { type FlatList, StyleSheet } from 'react-native';

import { Note } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SectionTitle } from '../../components/common/SectionTitle';
import { SwitchRow } from '../../components/common/SwitchRow';
import { SetupFooter } from '../../components/setup/SetupFooter';
import { SetupRow } from '../../components/setup/SetupRow';
import { useSetupForm } from '../../components/setup/useSetupForm';
import { DEFAULT_REMINDER_DAYS } from '../../constants/defaults';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../i18n/useTranslation';
import { ITEM_KINDS } from '../../types/item';

export function QuickSetupScreen() {
  const { t } = useTranslation();
  const { form, rowKinds } = useSetupForm();
  const rows = rowKinds.map((kind, index) => ({ kind, index }));
  const lines = ITEM_KINDS.flatMap((kind) => [kind, ...rows.filter((row) => row.kind === kind)]);
  const listRef = useRef<FlatList<(typeof lines)[number]>>(null);

  function scrollToRow(index: number) {
    const row = rows[index];
    if (row) listRef.current?.scrollToItem({ item: row, viewOffset: space.sm });
  }

  const reminderSwitch = (
    <Controller
      control={form.control}
      name="addsReminders"
      render={({ field }) => (
        <SwitchRow
          plainIcon="notifications-outline"
          title={t('setup.remind')}
          detail={t('setup.remindDetail', { dayCount: DEFAULT_REMINDER_DAYS })}
          isOn={field.value}
          testID="setup-remind"
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <StackedScreen
      closes
      title={t('setup.title')}
      footer={<SetupFooter form={form} onInvalidRow={scrollToRow} />}
    >
      <List
        form
        ref={listRef}
        data={lines}
        // Every field stays mounted, so that Next reaches it and an error can take the focus.
        windowSize={51}
        removeClippedSubviews={false}
        keyExtractor={(line) => (typeof line === 'string' ? line : String(line.index))}
        renderItem={({ item: line }) =>
          typeof line === 'string' ? (
            <SectionTitle title={t(`common.kinds.${line}`)} />
          ) : (
            <SetupRow form={form} index={line.index} />
          )
        }
        ListHeaderComponent={<Note>{t('setup.note')}</Note>}
        ListFooterComponent={reminderSwitch}
        ListFooterComponentStyle={styles.listFooter}
      />
    </StackedScreen>
  );
}

const styles = StyleSheet.create({ listFooter: { marginTop: space.lg } });
