import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonKind } from './Button';
import { usePresent } from './OverlayHost';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question<Answer> {
  title: string;
  message: string;
  answers: readonly { value: Answer; label: string; kind?: ButtonKind; testID?: string }[];
}

/** Asks in a sheet. Closing it gives no answer. */
export function useAsk() {
  const present = usePresent();
  return useCallback(
    <const Answer,>({ title, message, answers }: Question<Answer>) =>
      present<Answer>((close) => (
        <Sheet
          title={title}
          onClose={close}
          footer={answers.map(({ value, ...button }) => (
            <Button key={button.label} {...button} onPress={() => close(value)} />
          ))}
        >
          <Text>{message}</Text>
        </Sheet>
      )),
    [present],
  );
}

/** Asks before something that takes data away. */
export function useConfirm() {
  const { t } = useTranslation();
  const ask = useAsk();
  return async (text: { title: string; message: string; confirm: string; cancel?: string }) => {
    const answers = [
      { value: true, label: text.confirm, kind: 'danger' },
      { value: false, label: text.cancel ?? t('common.cancel'), kind: 'secondary' },
    ] as const;
    return (await ask<boolean>({ ...text, answers })) ?? false;
  };
}

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () => confirm(t('forms.unsaved', { returnObjects: true }));
}
