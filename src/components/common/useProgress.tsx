import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Card } from './Card';
import { Layer } from './layout';
import { usePresent } from './OverlayHost';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';
import { waitForNextPaint } from './waitForNextPaint';
import { space } from '../../constants/tokens';

/** Runs a task behind an overlay that locks the screen until the task is over. */
export function useProgress() {
  const present = usePresent();
  return async <Result,>(label: string, task: () => Promise<Result>): Promise<Result> => {
    const running = waitForNextPaint().then(task);
    await present((close) => {
      void Promise.allSettled([running]).then(() => close());
      return <ProgressOverlay label={label} />;
    });
    return running;
  };
}

function ProgressOverlay({ label }: { label: string }) {
  const { colors } = useTheme();
  useAnnouncement(label);
  useBackButton();
  return (
    <Scrim role="dialog" aria-modal aria-label={label} testID="progress">
      <Box raised flush>
        <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
        <Text align="center">{label}</Text>
      </Box>
    </Scrim>
  );
}

const Scrim = styled(Layer)`
  padding: ${space.xxl}px;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Box = styled(Card)`
  padding: ${space.lg}px;
  gap: ${space.md}px;
`;
