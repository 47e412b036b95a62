import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function getScaledStyle(props, fontScale) {
  const scale =
    props.allowFontScaling === false
      ? 1
      : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
}

/** react-native-web has no font scale, so this applies one as a phone does. */
export function emulateFontScale(fontScale) {
  if (fontScale === 1) {
    return;
  }
  for (const Component of [Text, TextInput]) {
    const { render } = Component;
    Component.render = (props, ref) =>
      render(
        { ...props, style: [props.style, getScaledStyle(props, fontScale)] },
        ref,
      );
  }
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
