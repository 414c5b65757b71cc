// A phone's screen reader goes by where cells are drawn, so they need no more than the list gives them.
export { View as ListCell } from 'react-native';
