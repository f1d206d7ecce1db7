import { useState } from 'react';

import { GradientSlider } from './GradientSlider';
import { hexToHsl, hslToHex } from '../../constants/hsl';
import { useTranslation } from '../../i18n/useTranslation';
import { Column } from '../common/layout';

const CHANNELS = [
  ['hue', 360],
  ['saturation', 100],
  ['lightness', 100],
] as const;

interface Props {
  value: string;
  onChange(color: string): void;
}

/** Mixes any colour with three sliders. */
export function ColorMixer({ value, onChange }: Props) {
  const { t } = useTranslation();
  // Grey has no hue, so the sliders remember their places for as long as they made the colour.
  const [mixed, setMixed] = useState(() => hexToHsl(value));
  const hsl = hslToHex(mixed) === value ? mixed : hexToHsl(value);

  return (
    <Column>
      {CHANNELS.map(([channel, max]) => (
        <GradientSlider
          key={channel}
          label={t(`colors.${channel}`)}
          value={hsl[channel]}
          max={max}
          getColor={(level) => hslToHex({ ...hsl, [channel]: level })}
          onChange={(level) => {
            const next = { ...hsl, [channel]: level };
            setMixed(next);
            onChange(hslToHex(next));
          }}
        />
      ))}
    </Column>
  );
}
