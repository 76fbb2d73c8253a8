import { FoldingRow, Stack } from './Stack';
import { Text } from './Text';

/** A titled part of a screen. `minor` makes it a part of another section. */
export function Section({ title, subtitle, action, minor, children }) {
  return (
    <Stack role="group" aria-label={title}>
      <FoldingRow>
        <Stack grow gap="none">
          <Text variant={minor ? 'subheading' : 'heading'} level={minor ? 3 : 2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="softInk">
              {subtitle}
            </Text>
          )}
        </Stack>
        {action}
      </FoldingRow>
      {children}
    </Stack>
  );
}
