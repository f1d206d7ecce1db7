import { AccessibilityInfo, Platform } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, size, space } from '../../constants/tokens';

const SHOWN_MS = { plain: 2500, withAction: 7000, perCharacter: 50 };

interface NoticeAction {
  label: string;
  onPress(): void;
}

let noticesShown = 0;

/** Shows a passing notice in place of any other. Returns a way to hide it, if it is still up. */
export function showNotice(message: string, action?: NoticeAction): () => void {
  const number = (noticesShown += 1);
  AccessibilityInfo.announceForAccessibility(message);
  showMessage({
    message,
    duration:
      (action ? SHOWN_MS.withAction : SHOWN_MS.plain) + message.length * SHOWN_MS.perCharacter,
    renderAfterContent: () => (action ? <ActionButton {...action} /> : null),
  });
  return () => {
    if (number === noticesShown) hideMessage();
  };
}

/** Where notices show: above the tab bar, a form's Save and the add button, so it hides none. */
export function NoticeHost() {
  const bottom = useSafeAreaInsets().bottom + size.bar + size.addButton + space.xl;
  return (
    <FlashMessage
      position={{ bottom, left: space.md, right: space.md }}
      animated={Platform.OS !== 'web'}
      MessageComponent={Notice}
    />
  );
}

function Notice({ message: { message }, renderAfterContent }: MessageComponentProps) {
  return (
    <Bar testID="notice">
      <Message accessible={false} tabIndex={-1} role="status" onPress={() => hideMessage()}>
        <Text variant="caption" tone="page">
          {message}
        </Text>
      </Message>
      {renderAfterContent?.({ message })}
    </Bar>
  );
}

function ActionButton({ label, onPress }: NoticeAction) {
  const press = () => {
    hideMessage();
    onPress();
  };
  return (
    <Action onPress={press}>
      <Underlined variant="label" tone="page">
        {label}
      </Underlined>
    </Action>
  );
}

const Bar = styled.View`
  min-height: ${size.field}px;
  flex-direction: row;
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.text};
`;

const Action = styled(Touchable)`
  padding: ${space.sm}px ${space.md}px;
  justify-content: center;
`;

const Message = styled(Action)`
  flex: 1;
`;

const Underlined = styled(Text)`
  text-decoration-line: underline;
`;
