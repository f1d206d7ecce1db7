import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { chooseRowLayout } from './textFit';
import { useWindow } from './WindowProvider';
import type { Tone } from '../../constants/themes';
import { space } from '../../constants/tokens';

const MAX_TITLE_LINE_COUNT = 4;

export interface RowTextProps {
  title: string;
  /** Lets the title take as many lines as it needs. */
  showsFullTitle?: boolean;
  detail?: string;
  detailTone?: Tone;
  footnote?: string;
  /** A last line in `highlightTone`, for what is about to change. */
  highlight?: string;
  highlightTone?: Tone;
  value?: string;
  valueTone?: Tone;
  valueDetail?: string;
  /** Places the amount by the row's width and not by its title, so that a list's amounts line up. */
  hasFullWidthLines?: boolean;
  /** For a row that needs no attention, such as a paid bill or an ended item. */
  isMuted?: boolean;
}

interface Props extends RowTextProps {
  /** How much of the window's width the rest of the row and the screen's margins take. */
  reservedWidth: number;
}

/** A row's texts and amounts: two columns where they fit, otherwise full-width lines. */
export function RowText(props: Props) {
  const { detail, detailTone, footnote, value, valueDetail, isMuted } = props;
  const { width, fontScale } = useWindow();
  const lineWidth = width - props.reservedWidth;
  const layout = chooseRowLayout(props, lineWidth, fontScale);
  const smallTextWidth = layout.valuePosition === 'ownColumn' ? layout.titleWidth : lineWidth;
  const variant = isMuted ? 'rowMuted' : 'row';

  function renderSmallText(text: string | undefined, tone: Tone = 'secondary') {
    if (!text) return null;
    return (
      <Text variant="small" tone={tone} lineWidth={smallTextWidth}>
        {text}
      </Text>
    );
  }

  const title = (
    <Text
      variant={variant}
      tone={isMuted ? 'secondary' : 'text'}
      numberOfLines={props.showsFullTitle ? undefined : MAX_TITLE_LINE_COUNT}
      lineWidth={layout.titleWidth}
    >
      {props.title}
    </Text>
  );
  const amount = value !== undefined && (
    <Text
      variant={variant}
      tone={isMuted ? 'secondary' : props.valueTone}
      lineWidth={lineWidth}
      style={layout.valuePosition !== 'ownLine' && styles.amount}
    >
      {value}
    </Text>
  );
  const highlight = renderSmallText(props.highlight, props.highlightTone ?? 'primary');

  if (layout.valuePosition === 'ownColumn') {
    return (
      <>
        <View style={styles.textColumn}>
          {title}
          {renderSmallText(detail, detailTone)}
          {renderSmallText(footnote)}
          {highlight}
        </View>
        {!valueDetail ? (
          amount
        ) : (
          <View style={styles.valueColumn}>
            {amount}
            {renderSmallText(valueDetail)}
          </View>
        )}
      </>
    );
  }

  if (layout.valuePosition === 'ownLine') {
    return (
      <View style={styles.textColumn}>
        {title}
        {amount}
        {renderSmallText(valueDetail)}
        {renderSmallText(detail, detailTone)}
        {renderSmallText(footnote)}
        {highlight}
      </View>
    );
  }

  const isBesideTitle = layout.valuePosition === 'besideTitle';
  return (
    <View style={styles.textColumn}>
      {!isBesideTitle && title}
      <View style={isBesideTitle ? styles.line : styles.wrappingLine}>
        {isBesideTitle ? title : renderSmallText(detail, detailTone)}
        {amount}
      </View>
      {isBesideTitle && renderSmallText(detail, detailTone)}
      {renderSmallText(footnote)}
      {renderSmallText(valueDetail)}
      {highlight}
    </View>
  );
}

const styles = StyleSheet.create({
  textColumn: { flex: 1 },
  valueColumn: { alignItems: 'flex-end' },
  line: { flexDirection: 'row', columnGap: space.sm },
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
  },
  amount: { flexShrink: 0, marginLeft: 'auto' },
});
