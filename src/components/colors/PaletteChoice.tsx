import { styled } from 'styled-components/native';

import { PALETTE, PALETTE_NAMES } from '../../constants/palette';
import { radius } from '../../constants/tokens';
import { useTranslation } from '../../i18n/useTranslation';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { Disc } from '../common/Icon';

interface Props {
  value: string;
  onChange(color: string): void;
}

export function PaletteChoice(props: Props) {
  const { t } = useTranslation();
  return (
    <ChoiceGrid
      {...props}
      label={t('colors.label')}
      options={PALETTE_NAMES.map((name) => ({
        value: PALETTE[name],
        label: t(`colors.names.${name}`),
      }))}
      renderOption={(color, isOn) =>
        isOn ? (
          <Ring>
            <Disc color={color} icon="checkmark" size={38} />
          </Ring>
        ) : (
          <Disc color={color} />
        )
      }
    />
  );
}

const Ring = styled.View`
  padding: 2px;
  border: 2px solid ${({ theme }) => theme.colors.text};
  border-radius: ${radius.pill}px;
`;
