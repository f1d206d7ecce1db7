import { Between } from './layout';
import { Text } from './Text';
import type { Tone } from '../../constants/themes';

interface Props {
  label: string;
  value: string;
  tone?: Tone;
  testID?: string;
}

export function FigureLine({ label, value, tone, testID }: Props) {
  return (
    <Between accessible>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text variant="label" tone={tone} align="right" testID={testID} style={{ flexGrow: 1 }}>
        {value}
      </Text>
    </Between>
  );
}
