export { Text as TextBox } from 'react-native';
