export { ScrollView as FormScrollView } from 'react-native';
