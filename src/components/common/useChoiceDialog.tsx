import { Button, type ButtonKind } from './Button';
import { usePresent } from './OverlayHost';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useTranslation } from '../../i18n/useTranslation';

interface Question<Answer> {
  title: string;
  message: string;
  answers: readonly { value: Answer; label: string; kind?: ButtonKind; testID?: string }[];
  cancelLabel?: string;
}

/** Shows a question in a sheet. Resolves to the answer, or to `undefined` if it is cancelled. */
export function useChoiceDialog() {
  const { t } = useTranslation();
  const present = usePresent();
  return <const Answer,>({ title, message, answers, cancelLabel }: Question<Answer>) =>
    present<Answer>((close) => (
      <Sheet
        title={title}
        onClose={close}
        footer={
          <>
            {answers.map(({ value, ...button }) => (
              <Button key={button.label} {...button} onPress={() => close(value)} />
            ))}
            <Button
              kind="plain"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => close()}
            />
          </>
        }
      >
        <Text>{message}</Text>
      </Sheet>
    ));
}

/** Asks for confirmation of a destructive action. */
export function useConfirm() {
  const showChoiceDialog = useChoiceDialog();
  return async (text: { title: string; message: string; confirm: string; cancel?: string }) => {
    const answer = await showChoiceDialog({
      title: text.title,
      message: text.message,
      answers: [{ value: true, label: text.confirm, kind: 'danger' }],
      cancelLabel: text.cancel,
    });
    return answer ?? false;
  };
}

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () => confirm(t('forms.unsaved', { returnObjects: true }));
}
