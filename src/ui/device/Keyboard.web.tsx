// A browser makes room for its keyboard itself.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard, ScrollView as FormScroll, View as OnKeyboard } from 'react-native';
