import { StyleSheet, View, type ViewProps } from 'react-native';
import { styled } from 'styled-components/native';

import { useFontScale } from './useFontScale';
import { radius, type Space, space } from '../../constants/tokens';

/** The narrowest field in which a date fits on one line, at a font scale of 1. */
const MIN_FIELD_WIDTH = 136;

export const Fill = styled.View`
  flex: 1;
`;

export const Column = styled.View<{ $gap?: Space }>`
  gap: ${({ $gap }) => ($gap ? space[$gap] : 0)}px;
`;

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
`;

/** A row that breaks into lines rather than cut anything off. */
export const Wrap = styled.View<{ $rowGap?: Space }>`
  flex-flow: row wrap;
  column-gap: ${space.sm}px;
  row-gap: ${({ $rowGap }) => ($rowGap ? space[$rowGap] : 0)}px;
`;

/** One of two fields that share a `Wrap`. With large text, each takes a line of its own. */
export function Half({ style, ...rest }: ViewProps) {
  const width = MIN_FIELD_WIDTH * useFontScale();
  return <View {...rest} style={[styles.half, { width }, style]} />;
}

/** Text at the left and a figure at the right, which moves to its own line when space runs out. */
export function Between({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.between, style]} />;
}

export const Panel = styled.View`
  padding: 12px ${space.md}px;
  gap: ${space.xs}px;
  border-radius: ${radius.card}px;
  background-color: ${({ theme }) => theme.colors.panel};
`;

export const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

/** Lies over the whole of its parent. */
export const Layer = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1 },
  between: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
