import { use, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Card } from './Card';
import { Layer } from './layout';
import { usePresent } from './OverlayHost';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { IsClosingContext } from './useOverlayProgress';
import { waitForNextPaint } from './waitForNextPaint';
import { space } from '../../constants/tokens';

/** Runs a task behind an overlay that locks the screen until the task is over. */
export function useProgress() {
  const present = usePresent();
  return async <Result,>(label: string, task: () => Promise<Result>): Promise<Result> => {
    let startTask = () => {};
    const running = new Promise<void>((resolve) => (startTask = resolve)).then(task);
    await present((close) => {
      void Promise.allSettled([running]).then(() => close());
      return <ProgressOverlay label={label} onPainted={startTask} />;
    });
    return running;
  };
}

function ProgressOverlay({ label, onPainted }: { label: string; onPainted(): void }) {
  const { colors } = useTheme();
  useAnnouncement(label);
  useEffect(() => void waitForNextPaint().then(onPainted), [onPainted]);
  if (use(IsClosingContext)) return null;

  return (
    <CenteringLayer role="dialog" aria-modal aria-label={label} testID="progress">
      <Box raised flush>
        <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
        <Text align="center">{label}</Text>
      </Box>
    </CenteringLayer>
  );
}

const CenteringLayer = styled(Layer)`
  padding: ${space.xxl}px;
  justify-content: center;
`;

const Box = styled(Card)`
  padding: ${space.lg}px;
  gap: ${space.md}px;
`;
