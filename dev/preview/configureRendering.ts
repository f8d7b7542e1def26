import './preview.css';
import { LogBox } from 'react-native';

// react-content-loader's animation passes `collapsable` to an SVG element, which only React DOM reports.
LogBox.ignoreLogs([/non-boolean attribute `collapsable`/]);
