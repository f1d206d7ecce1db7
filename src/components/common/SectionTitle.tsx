import { styled } from 'styled-components/native';

import { Between } from './layout';
import { Text } from './Text';
import { space } from '../../constants/tokens';

interface Props {
  title: string;
  note?: string;
  testID?: string;
}

export function SectionTitle({ title, note, testID }: Props) {
  return (
    <Divided testID={testID}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {note !== undefined && (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      )}
    </Divided>
  );
}

const Divided = styled(Between)`
  padding: ${space.sm}px 0 6px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
`;
