import { memo, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { CategoryValues } from './useCategoryForm';
import { parseHex } from '../../constants/colorMath';
import { useTranslation } from '../../i18n/useTranslation';
import { ColorMixer } from '../colors/ColorMixer';
import { PaletteChoice } from '../colors/PaletteChoice';
import { LinkButton } from '../common/Button';
import { Disc } from '../common/Icon';
import { Column } from '../common/layout';
import { PressGuard } from '../common/PressGuard';
import { TextField } from '../common/TextField';

interface Props {
  control: Control<CategoryValues>;
}

/** The palette, and on request sliders and a hex code for any other colour. */
export const CategoryColorFields = memo(function CategoryColorFields({ control }: Props) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'color' });
  const [initialColor] = useState(value);
  const [isMixing, setMixing] = useState(false);
  const color = parseHex(value) ?? initialColor;

  return (
    <Column>
      <PaletteChoice value={color} onChange={onChange} />
      {isMixing ? (
        <Column>
          <ColorMixer value={color} onChange={onChange} />
          <TextField
            ref={ref}
            label={t('colors.hex')}
            value={value}
            error={fieldState.error?.message}
            leading={<Disc color={color} size={20} />}
            autoCapitalize="characters"
            autoCorrect={false}
            testID="category-hex"
            onChangeText={onChange}
          />
          <PressGuard />
        </Column>
      ) : (
        <LinkButton
          icon="color-palette-outline"
          label={t('colors.any')}
          testID="any-colour"
          onPress={() => setMixing(true)}
        />
      )}
    </Column>
  );
});
