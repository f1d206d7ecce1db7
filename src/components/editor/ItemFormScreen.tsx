import { createContext, type ReactNode, type RefObject, use, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { LeaveGuard, type LeaveGuardHandle } from './LeaveGuard';
import type { ItemFormProps, Submission } from './useItemForm';
import { space } from '../../constants/tokens';
import { useTranslation } from '../../i18n/useTranslation';
import { Button } from '../common/Button';
import { DeleteButton } from '../common/DeleteButton';
import { ErrorMessage } from '../common/Note';
import { PressGuard } from '../common/PressGuard';
import { StackedScreen } from '../common/Screen';
import { Scroll } from '../common/scrolling';
import { useHasLargeText } from '../common/useFontScale';
import { ProGate } from '../pro/ProGate';

const ScrollRefContext = createContext<RefObject<ScrollView | null>>({ current: null });

/** The scroll view of the enclosing `ItemFormScreen`, for fields that appear below the fold. */
export const useFormScrollRef = () => use(ScrollRefContext);

/** Each handler returns whether it went through. The user can cancel it in a sheet. */
interface Props extends ItemFormProps {
  title: string;
  /** Shows the form read-only behind the Pro offer. */
  isLocked?: boolean;
  children: ReactNode;
  onSave(submission: Submission): boolean | Promise<boolean>;
  onDelete?(): boolean | Promise<boolean>;
  /** Offers "Save and add another", which calls this after `onSave` instead of leaving. */
  onAddAnother?(): void;
}

export function ItemFormScreen(props: Props) {
  const { form, title, isLocked, children, onSave, onDelete, onAddAnother } = props;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const scrollRef = useRef<ScrollView>(null);
  const guardRef = useRef<LeaveGuardHandle>(null);
  const leave = () => guardRef.current?.leave();
  // A text field with an error gets the focus. A picker cannot, so its error is repeated here.
  const [choiceError] = Object.values(form.choiceErrors);

  async function save(onSaved: () => void) {
    if (!guardRef.current?.isDirty && form.mode !== 'create') return onSaved();
    const submission = await form.validate();
    if (submission && (await onSave(submission))) onSaved();
  }

  const addAnotherButton = onAddAnother && (
    <Button
      kind="secondary"
      label={t('editor.addAnother')}
      testID="item-save-another"
      style={styles.secondaryButton}
      onPress={() => save(onAddAnother)}
    />
  );

  const footer = (
    <>
      {choiceError && <ErrorMessage>{choiceError}</ErrorMessage>}
      <View style={styles.buttons}>
        {!hasLargeText && addAnotherButton}
        <Button
          label={t('common.save')}
          testID="item-save"
          style={styles.primaryButton}
          onPress={() => save(leave)}
        />
        {onAddAnother && <PressGuard />}
      </View>
    </>
  );

  const fields = (
    <Scroll form ref={scrollRef}>
      <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
      {hasLargeText && addAnotherButton}
    </Scroll>
  );

  return (
    <StackedScreen
      closes
      title={title}
      right={
        !isLocked &&
        onDelete && <DeleteButton onPress={async () => (await onDelete()) && leave()} />
      }
      footer={!isLocked && footer}
    >
      {isLocked ? <ProGate>{fields}</ProGate> : fields}
      <LeaveGuard ref={guardRef} form={form} />
    </StackedScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  secondaryButton: { flexShrink: 1, paddingLeft: 12, paddingRight: 12 },
  primaryButton: { flexGrow: 1, paddingLeft: 12, paddingRight: 12 },
});
