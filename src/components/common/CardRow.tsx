import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Disc, Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import type { Tone } from '../../constants/themes';
import { space } from '../../constants/tokens';

export interface CardRowProps extends TouchableProps {
  icon?: IconName;
  color?: string;
  title: string;
  detail?: string;
  footnote?: string;
  value?: string;
  valueTone?: Tone;
  valueDetail?: string;
  valueFootnote?: string;
  /** A mark at the right that is part of the row. */
  trailing?: ReactNode;
  /** A control of its own at the right. */
  accessory?: ReactNode;
}

/** An icon disc, up to three lines and their figures. It is a button when it has an `onPress`. */
export function CardRow({
  icon,
  color,
  title,
  detail,
  footnote,
  value,
  valueTone,
  valueDetail,
  valueFootnote,
  trailing,
  accessory,
  ...touch
}: CardRowProps) {
  const content = (
    <>
      {icon && <Disc icon={icon} color={color} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.lead}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="strong" tone={valueTone} style={styles.figure}>
              {value}
            </Text>
          )}
        </View>
        <SmallLine text={detail} figure={valueDetail} />
        <SmallLine text={footnote} figure={valueFootnote} />
      </View>
      {trailing}
    </>
  );
  const style = [styles.content, accessory !== undefined && styles.beforeAccessory];

  return (
    <Card flush style={styles.card}>
      {touch.onPress ? (
        <Touchable {...touch} style={style}>
          {content}
        </Touchable>
      ) : (
        <View accessible testID={touch.testID} style={style}>
          {content}
        </View>
      )}
      {accessory}
    </Card>
  );
}

function SmallLine({ text, figure }: { text?: string; figure?: string }) {
  if (text === undefined && figure === undefined) return null;
  return (
    <View style={styles.line}>
      <Text variant="small" tone="secondary" style={styles.lead}>
        {text}
      </Text>
      {figure !== undefined && (
        <Text variant="small" tone="secondary" style={styles.figure}>
          {figure}
        </Text>
      )}
    </View>
  );
}

/** A row that leads somewhere. */
export function MenuRow(props: CardRowProps) {
  return (
    <CardRow trailing={<Icon name="chevron-forward" size={18} tone="secondary" />} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: {
    flex: 1,
    minHeight: 58,
    padding: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  beforeAccessory: { paddingRight: space.xs },
  lines: { flex: 1 },
  // A figure that does not fit beside its text moves below it, and is never cut off.
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  figure: { marginLeft: 'auto' },
  lead: { flexGrow: 1, flexBasis: 96 },
});
