import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { space } from '../../constants/tokens';
import { Card } from './Card';
import { Layer } from './layout';
import { usePresent } from './OverlayHost';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

const nextPaint = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** Runs a task behind an overlay that locks the screen until the task is over. */
export function useProgress() {
  const present = usePresent();
  return async <Result,>(label: string, task: () => Promise<Result>): Promise<Result> => {
    const running = nextPaint().then(task);
    await present((close) => {
      void Promise.allSettled([running]).then(() => close());
      return <ProgressOverlay label={label} />;
    });
    return running;
  };
}

function ProgressOverlay({ label }: { label: string }) {
  useBackButton();
  return (
    <Scrim role="dialog" aria-modal aria-label={label} testID="progress">
      <Box raised flush>
        <Spinner label={label} />
        <Text align="center" aria-live="polite">
          {label}
        </Text>
      </Box>
    </Scrim>
  );
}

export function Spinner({ label }: { label: string }) {
  return <ActivityIndicator size="large" color={useTheme().colors.primary} aria-label={label} />;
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
