import { memo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { CategoryValues } from './useCategoryForm';
import { radius, size } from '../../constants/tokens';
import { CATEGORY_ICONS } from '../../types/category';
import { ChoiceGrid } from '../common/ChoiceGrid';
import { Icon } from '../common/Icon';

export const IconChoice = memo(function IconChoice({
  control,
}: {
  control: Control<CategoryValues>;
}) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'icon' }).field;
  return (
    <ChoiceGrid
      label={t('categories.icon')}
      options={CATEGORY_ICONS.map((icon) => ({
        value: icon,
        label: t(`categories.icons.${icon}`),
      }))}
      value={value}
      onChange={onChange}
      renderOption={(icon, isOn) => (
        <Square $isOn={isOn}>
          <Icon name={icon} tone={isOn ? 'primary' : 'text'} />
        </Square>
      )}
    />
  );
});

const Square = styled.View<{ $isOn: boolean }>`
  width: ${size.target}px;
  height: ${size.target}px;
  align-items: center;
  justify-content: center;
  border: 2px solid ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'panel']};
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;
