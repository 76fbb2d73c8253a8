// In a browser gestures need no root, and importing the library's would make the map wait for all of its code.
export { View as GestureRoot } from 'react-native';
