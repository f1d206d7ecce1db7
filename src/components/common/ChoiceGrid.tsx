import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Field } from './Field';
import type { ChoiceProps } from './Segmented';
import { Touchable } from './Touchable';

interface Props<Value> extends ChoiceProps<Value> {
  renderOption(value: Value, isOn: boolean): ReactNode;
}

/** One choice among pictures, six to a line. */
export function ChoiceGrid<Value>({ label, options, value, onChange, renderOption }: Props<Value>) {
  return (
    <Field label={label}>
      <Grid role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Cell
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            {renderOption(option.value, option.value === value)}
          </Cell>
        ))}
      </Grid>
    </Field>
  );
}

const Grid = styled.View`
  flex-flow: row wrap;
`;

const Cell = styled(Touchable)`
  width: 16.66%;
  height: 52px;
  align-items: center;
  justify-content: center;
`;
