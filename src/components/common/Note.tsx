import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { Panel } from './layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  children: string | undefined;
  testID?: string;
}

/** A sentence of explanation. */
export function Note(props: Props) {
  return <Text variant="caption" tone="secondary" {...props} />;
}

/** Something that went wrong, shown for as long as it holds. */
export function ErrorMessage({ children, testID }: Props) {
  useAnnouncement(children);
  return (
    <ErrorPanel role="alert" accessible>
      <Icon name="alert-circle" size={20} tone="expense" />
      <Text variant="caption" testID={testID}>
        {children}
      </Text>
    </ErrorPanel>
  );
}

const ErrorPanel = styled(Panel)`
  flex-direction: row;
  gap: 10px;
  background-color: ${({ theme }) => theme.colors.expenseTint};
`;
