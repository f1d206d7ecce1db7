import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { Text } from '../../components/common/Text';
import licences from '../../constants/licences.json';
import type { ScreenProps } from '../../types/routes';

export function LicenceScreen({ route }: ScreenProps<'Licence'>) {
  const { name } = route.params;
  const { text = [] } = licences.packages.find((entry) => entry.name === name) ?? {};
  return (
    <StackedScreen title={name}>
      <Scroll testID="licence-text">
        {text.map((paragraph, at) => (
          <Text key={at} variant="caption" selectable>
            {licences.paragraphs[paragraph]}
          </Text>
        ))}
      </Scroll>
    </StackedScreen>
  );
}
