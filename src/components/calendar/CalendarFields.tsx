import type { DayRange } from './DayGrid';
import type { MonthRange } from './MonthGrid';
import { usePickers } from './usePickers';
import { useFormat } from '../../hooks/store';
import type { Day, Month } from '../../types/calendar';
import { PickerField } from '../common/Field';

interface Props<Value> {
  label: string;
  value: Value;
  /** Shown in place of the value, which then only says where the picker opens. */
  blank?: string;
  error?: string;
  testID?: string;
  onChange(value: Value): void;
}

export function DayField({ value, blank, min, max, onChange, ...field }: Props<Day> & DayRange) {
  const format = useFormat();
  const { pickDay } = usePickers();
  const pick = async () => {
    const day = await pickDay(field.label, value, min, max);
    if (day) onChange(day);
  };
  return <PickerField {...field} value={blank ?? format.day(value)} icon={null} onPress={pick} />;
}

export function MonthField({
  value,
  blank,
  min,
  max,
  onChange,
  ...field
}: Props<Month> & MonthRange) {
  const format = useFormat();
  const { pickMonth } = usePickers();
  const pick = async () => {
    const month = await pickMonth(field.label, value, { min, max });
    if (month) onChange(month);
  };
  return <PickerField {...field} value={blank ?? format.month(value)} onPress={pick} />;
}
