import { styled } from 'styled-components/native';

import { radius } from '../../constants/tokens';
import { Card } from '../common/Card';
import { FigureLine } from '../common/FigureLine';
import { Column } from '../common/layout';

interface Props {
  shares: readonly { key: string; label: string; text: string; color: string; fraction: number }[];
  testID: string;
}

/** Parts of a whole, each as a named bar. */
export function ShareBars({ shares, testID }: Props) {
  return (
    <Card>
      <Column $gap="md">
        {shares.map(({ key, label, text, color, fraction }) => (
          <Column key={key} $gap="xs" testID={testID}>
            <FigureLine label={label} value={text} />
            <Bar style={{ width: `${fraction * 100}%`, backgroundColor: color }} />
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const Bar = styled.View`
  height: 10px;
  min-width: 10px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: ${radius.pill}px;
`;
