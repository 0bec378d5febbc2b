// expo-image would add 12 kB to the first load, to draw a logo.
export { Image } from 'react-native';
