import { View } from 'react-native';

import { isSameSchedule } from '../../budget/schedule';
import { useFormat } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import type { Schedule } from '../../types/schedule';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';

interface Props {
  current: Schedule;
  choices: readonly Schedule[];
  onClose(choice?: Schedule | 'custom'): void;
}

export function ScheduleSheet({ current, choices, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const selected = choices.find((choice) => isSameSchedule(choice, current));
  const isCustom = !selected && !current.isUndated;

  return (
    <Sheet title={t('schedule.repeats')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('schedule.repeats')}>
        {choices.map((choice, index) => (
          <OptionRow
            key={index}
            label={format.schedule(choice)}
            isOn={choice === selected}
            testID="repeat-option"
            onPress={() => onClose(choice === selected ? current : choice)}
          />
        ))}
        <OptionRow
          label={t('schedule.custom.option')}
          detail={isCustom ? format.schedule(current) : undefined}
          isOn={isCustom}
          testID="repeat-option"
          onPress={() => onClose('custom')}
        />
      </View>
    </Sheet>
  );
}
