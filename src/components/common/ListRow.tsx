import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Checkbox, CheckboxIndicator, type CheckboxProps } from './Checkbox';
import { createThemedStyles } from './createThemedStyles';
import { Disc, Icon, type IconName } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable, type TouchableProps } from './Touchable';
import { radius, size, space } from '../../constants/tokens';

const PADDING = 12;
const GAP = 10;
/** The screen's margins, and the card's borders and padding. */
const FRAME_WIDTH = 2 * (space.md + 1 + PADDING);
const PLAIN_ICON_SIZE = 22;
const CHEVRON_SIZE = 18;
const FOOTER_HEIGHT = 22;

export type RowPosition = 'only' | 'first' | 'middle' | 'last';

/** The position of the row at `index` in a group of `count` rows. */
export function getRowPosition(index: number, count: number): RowPosition {
  if (count === 1) return 'only';
  if (index === 0) return 'first';
  return index === count - 1 ? 'last' : 'middle';
}

export interface ListRowProps extends RowTextProps, TouchableProps {
  /** Which part of its group's card the row draws. The default is a card of its own. */
  position?: RowPosition;
  /** Shown on a disc of `color`. */
  icon?: IconName;
  color?: string;
  /** Shown in the accent colour, without a disc. */
  plainIcon?: IconName;
  hasChevron?: boolean;
  /** Makes the whole row a checkbox, which `onPress` toggles. */
  isChecked?: boolean;
  /** A checkbox with a target of its own, beside what `onPress` does. */
  checkbox?: CheckboxProps;
  /** An indicator at the right that is part of the row's target. */
  trailing?: ReactNode;
  /** A control of its own at the right. */
  accessory?: ReactNode;
  /** A line below the texts and amounts of a row with an `icon`, such as a bar. */
  footer?: ReactNode;
}

/**
 * A row of a grouped card. It draws its own part of the card, so that a virtualised list needs no
 * view around a group. It is a button if it has an `onPress`.
 */
export function ListRow({
  position = 'only',
  icon,
  color,
  plainIcon,
  title,
  showsFullTitle,
  detail,
  detailTone,
  footnote,
  highlight,
  highlightTone,
  value,
  valueTone,
  valueDetail,
  hasFullWidthLines,
  isMuted,
  hasChevron,
  isChecked,
  checkbox,
  trailing = isChecked !== undefined && <CheckboxIndicator isChecked={isChecked} />,
  accessory = checkbox && <Checkbox {...checkbox} />,
  footer,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const reservedWidth =
    FRAME_WIDTH +
    (value ? GAP : 0) +
    (icon ? size.rowDisc + GAP : 0) +
    (plainIcon ? PLAIN_ICON_SIZE + GAP : 0) +
    (hasChevron ? CHEVRON_SIZE + GAP : 0) +
    (trailing || accessory ? size.target : 0);

  const content = (
    <>
      {icon && <Disc icon={icon} color={color} size={size.rowDisc} />}
      {plainIcon && <Icon name={plainIcon} size={PLAIN_ICON_SIZE} tone="primary" />}
      <RowText
        title={title}
        showsFullTitle={showsFullTitle}
        detail={detail}
        detailTone={detailTone}
        footnote={footnote}
        highlight={highlight}
        highlightTone={highlightTone}
        value={value}
        valueTone={valueTone}
        valueDetail={valueDetail}
        hasFullWidthLines={hasFullWidthLines}
        isMuted={isMuted}
        reservedWidth={reservedWidth}
      />
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={CHEVRON_SIZE} tone="secondary" />}
      {footer && (
        <View style={[styles.footer, !!accessory && styles.footerBeforeAccessory]}>{footer}</View>
      )}
    </>
  );
  const divider = (position === 'middle' || position === 'last') && <View style={styles.divider} />;

  function renderContent(style: StyleProp<ViewStyle>, lastChild?: ReactNode) {
    const contentStyle = [styles.content, !!footer && styles.contentWithFooter, style];
    return touchableProps.onPress ? (
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        {...touchableProps}
        style={contentStyle}
      >
        {content}
        {lastChild}
      </Touchable>
    ) : (
      <View accessible testID={touchableProps.testID} style={contentStyle}>
        {content}
        {lastChild}
      </View>
    );
  }

  if (!accessory) return renderContent(styles[position], divider);
  return (
    <View style={styles[position]}>
      {renderContent(styles.contentBeforeAccessory)}
      {accessory}
      {divider}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const middle = {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  } as const;
  const top = {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  };
  const bottom = {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  };

  return {
    only: { ...middle, ...top, ...bottom },
    first: { ...middle, ...top },
    middle,
    last: { ...middle, ...bottom },
    content: {
      minHeight: size.row,
      paddingVertical: space.sm,
      paddingLeft: PADDING,
      paddingRight: PADDING,
      flexDirection: 'row',
      alignItems: 'center',
      gap: GAP,
    },
    contentBeforeAccessory: { flex: 1, paddingRight: 0, borderRadius: radius.card },
    contentWithFooter: { paddingBottom: FOOTER_HEIGHT + space.xs },
    footer: {
      position: 'absolute',
      left: PADDING + size.rowDisc + GAP,
      right: PADDING,
      bottom: space.xs,
      height: FOOTER_HEIGHT,
      justifyContent: 'center',
    },
    footerBeforeAccessory: { right: 0 },
    divider: {
      position: 'absolute',
      top: 0,
      left: PADDING,
      right: PADDING,
      height: StyleSheet.hairlineWidth,
      backgroundColor: colors.divider,
    },
  };
});
