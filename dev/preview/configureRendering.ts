import './preview.css';

const logError = console.error;

// react-native-web's Animated passes `collapsable` to the SVG gradient of react-content-loader.
// The prop is valid on a phone, so React DOM's warning about it is dropped.
console.error = (...values: unknown[]): void => {
  const isCollapsableWarning =
    String(values[0]).includes('non-boolean attribute') && values.includes('collapsable');
  if (!isCollapsableWarning) logError(...values);
};
