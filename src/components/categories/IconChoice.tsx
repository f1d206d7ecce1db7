import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { CategoryValues } from './useCategoryForm';
import { radius, size } from '../../constants/tokens';
import { useTranslation } from '../../i18n/useTranslation';
import { CATEGORY_ICONS } from '../../types/category';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { createThemedStyles } from '../common/createThemedStyles';
import { Icon } from '../common/Icon';

export const IconChoice = memo(function IconChoice({
  control,
}: {
  control: Control<CategoryValues>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange, onBlur: markTouched } = useController({ control, name: 'icon' }).field;
  return (
    <ChoiceGrid
      label={t('categories.icon')}
      options={CATEGORY_ICONS.map((icon) => ({
        value: icon,
        label: t(`categories.icons.${icon}`),
      }))}
      value={value}
      onChange={(icon) => {
        onChange(icon);
        markTouched();
      }}
      renderOption={(icon, isOn) => (
        <View style={[styles.square, isOn && styles.selected]}>
          <Icon name={icon} tone={isOn ? 'primary' : 'text'} />
        </View>
      )}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  square: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.panel,
  },
  selected: { borderWidth: 2, borderColor: colors.primary },
}));
