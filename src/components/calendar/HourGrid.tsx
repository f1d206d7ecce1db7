import { CalendarCell, CalendarGrid } from './CalendarCell';
import { useFormat } from '../../hooks/store';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface Props {
  label: string;
  value: number;
  onPick(hour: number): void;
}

/** Shows all hours at once, so the selected one is visible without scrolling. */
export function HourGrid({ label, value, onPick }: Props) {
  const format = useFormat();
  return (
    <CalendarGrid label={label}>
      {HOURS.map((hour) => (
        <CalendarCell
          key={hour}
          columnCount={4}
          text={format.hour(hour)}
          isSelected={hour === value}
          onPress={() => onPick(hour)}
        />
      ))}
    </CalendarGrid>
  );
}
