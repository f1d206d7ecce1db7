import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { size } from '../../constants/tokens';
import { useFormat } from '../../hooks/store';
import type { ShownMonth } from '../../hooks/useShownMonth';
import { usePickers } from '../calendar/usePickers';
import { IconButton } from '../common/IconButton';
import { Fill } from '../common/layout';
import { ScreenTitle } from '../common/Screen';
import { Touchable } from '../common/Touchable';

export function MonthTitle({ month, thisMonth, min, max, show }: ShownMonth) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickMonth } = usePickers();
  const pick = async () =>
    show((await pickMonth(t('forms.chooseMonth'), month, { min, max })) ?? month);

  return (
    <Line>
      <Fill />
      <Title testID="month-title" accessibilityHint={t('forms.chooseMonth')} onPress={pick}>
        <ScreenTitle>{format.month(month)}</ScreenTitle>
      </Title>
      <Beside>
        {month !== thisMonth && (
          <IconButton
            icon="today-outline"
            label={t('home.toThisMonth')}
            testID="month-today"
            onPress={() => show(thisMonth)}
          />
        )}
      </Beside>
    </Line>
  );
}

const Line = styled.View`
  flex-direction: row;
  align-items: center;
`;

const Title = styled(Touchable)`
  flex-shrink: 1;
  min-height: ${size.target}px;
  justify-content: center;
`;

const Beside = styled(Fill)`
  min-width: ${size.target}px;
  align-items: flex-end;
`;
