import { Text } from './Text';

// A longer name takes the smaller title size.
const MAX_DISPLAY_LENGTH = 24;
const MAX_TITLE_SCALE = 1.4;

/** A resource's name as the heading of a hero card. */
export function HeroTitle({ name }) {
  return (
    <Text
      role="heading"
      variant={name.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      color="onBrand"
      maxFontSizeMultiplier={MAX_TITLE_SCALE}
    >
      {name}
    </Text>
  );
}
