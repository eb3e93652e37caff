// Gestures in a browser use pointer events, which need no root view.
export { View as GestureRoot } from 'react-native';
