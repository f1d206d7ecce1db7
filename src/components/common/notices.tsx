import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  type MessageOptions,
  showMessage,
} from 'react-native-flash-message';

import { useIsCovered } from './Coverable';

const DURATION_MS = { plain: 2500, withAction: 7000, perCharacter: 50 };

interface NoticeAction {
  label: string;
  onPress(): void;
}

export interface Notice extends MessageOptions {
  id: number;
  action?: NoticeAction;
}

let lastNoticeId = 0;

/** Shows a notice in place of any other. Returns a function that hides it, if it still shows. */
export function showNotice(message: string, action?: NoticeAction): () => void {
  lastNoticeId += 1;
  const baseDuration = action ? DURATION_MS.withAction : DURATION_MS.plain;
  const duration = baseDuration + message.length * DURATION_MS.perCharacter;
  const notice: Notice = { id: lastNoticeId, message, action, duration };
  AccessibilityInfo.announceForAccessibility(message);
  showMessage(notice);
  return () => {
    if (notice.id === lastNoticeId) hideMessage();
  };
}

const NoticeContext = createContext<Notice | undefined>(undefined);
const SetNoticeContext = createContext<(notice?: Notice) => void>(() => undefined);

/** A covered caller gets none, and does not render when the notice changes. */
export const useCurrentNotice = () => (useIsCovered() ? undefined : use(NoticeContext));

/**
 * Provides the current notice to the `NoticeOutlet`s below it. FlashMessage replaces and times the
 * notices but does not draw them, because its floating view would cover controls.
 */
export function NoticeProvider({ children }: { children: ReactNode }) {
  const [notice, setNotice] = useState<Notice>();
  return (
    <SetNoticeContext value={setNotice}>
      <FlashMessage animated={false} MessageComponent={NoticePublisher} />
      <NoticeContext value={notice}>{children}</NoticeContext>
    </SetNoticeContext>
  );
}

function NoticePublisher({ message }: MessageComponentProps) {
  const setNotice = use(SetNoticeContext);
  useLayoutEffect(() => {
    setNotice(message as Notice);
    return () => setNotice(undefined);
  }, [message, setNotice]);
  return null;
}
